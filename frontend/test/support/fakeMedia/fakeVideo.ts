import { FakeSharedObject, useSharedObject } from "./FakeSharedObject";

export const videoPlayers: FakeVideoPlayer[] = [];

class FakeVideoPlayer extends FakeSharedObject {
  playing = false;
  currentTime = 0;
  duration = 20;

  constructor(public uri: string | null) {
    super();
    videoPlayers.push(this);
  }

  play() {
    this.playing = true;
    this.emit("playingChange", { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit("playingChange", { isPlaying: false });
  }

  seekBy(seconds: number) {
    this.currentTime += seconds;
  }

  async replaceAsync(uri: string) {
    this.uri = uri;
  }

  /** Every fake video is a portrait one. */
  async generateThumbnailsAsync() {
    return this.uri ? [{ width: 360, height: 640 }] : [];
  }
}

export const VideoView = "VideoView";
export const createVideoPlayer = (uri: string | null) => new FakeVideoPlayer(uri);
export const useVideoPlayer = (uri: string | null) => useSharedObject(FakeVideoPlayer, uri);
