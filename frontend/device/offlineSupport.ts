/** An installed app already has all of its code. */
export function enableOfflineSupport(): void {}
