import { createCacheFile } from "./cacheFiles";
import { FakeSharedObject, useSharedObject } from "./FakeSharedObject";

export const audioPlayers: FakeAudioPlayer[] = [];
export const audioRecorders: FakeAudioRecorder[] = [];

export const RecordingPresets = { HIGH_QUALITY: { extension: ".m4a" } };
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = jest.fn(async (_mode) => undefined);
export const setIsAudioActiveAsync = jest.fn(async (_isActive) => undefined);

class FakeAudioPlayer extends FakeSharedObject {
  paused = true;
  readonly seekTo = jest.fn(async () => undefined);
  readonly setPlaybackRate = jest.fn();

  constructor(readonly uri: string) {
    super();
    audioPlayers.push(this);
  }

  play() {
    this.paused = false;
  }

  pause() {
    if (this.isReleased) throw new Error("the player has been released");
    this.paused = true;
  }
}

/** Enforces the stricter of the iOS and Android rules. */
class FakeAudioRecorder extends FakeSharedObject {
  uri: string | null = null;
  isRecording = false;
  private isPrepared = false;
  private startTimeMs = 0;

  constructor() {
    super();
    audioRecorders.push(this);
  }

  async prepareToRecordAsync(options) {
    if (this.isPrepared) throw new Error("the recorder is already prepared");
    if (!options) throw new Error("without options the previous file would be overwritten");
    this.isPrepared = true;
    this.uri = createCacheFile("m4a");
  }

  record() {
    const [mode] = setAudioModeAsync.mock.lastCall;
    if (!mode.allowsRecording || !mode.playsInSilentMode) throw new Error("the audio mode does not allow recording");
    this.isRecording = true;
    this.startTimeMs = Date.now();
  }

  getStatus() {
    const durationMillis = this.isRecording ? Date.now() - this.startTimeMs : 0;
    return { isRecording: this.isRecording, durationMillis, metering: -20 };
  }

  async stop() {
    this.isRecording = false;
    this.isPrepared = false;
  }
}

export const useAudioPlayer = (uri: string) => useSharedObject(FakeAudioPlayer, uri);
export const useAudioRecorder = () => useSharedObject(FakeAudioRecorder);
