export class RecordingPushService {}
