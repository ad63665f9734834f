import { useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus, type VideoView } from "expo-video";
import { createContext, useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from "react";
import { Platform } from "react-native";

import { useMediaSource, type MediaSource } from "@/hooks/media/useMediaSource";
import { acquireAudioFocus } from "@/services/media/audioFocus";
import type { DisplayMedia } from "@/services/media/LocalFile";

const TIME_UPDATE_INTERVAL_SEC = 0.1;

/** The full-size source of the item on screen, and its player when it is a video. */
export interface ViewerPlayback {
  source: MediaSource;
  /** Undefined for a photo, and while a video has no link. */
  player: VideoPlayer | undefined;
  hasStarted: boolean;
  videoViewRef: RefObject<VideoView | null>;
}

/** The gallery memoizes its slides, so they receive the playback through a context. */
export const ViewerPlaybackContext = createContext<ViewerPlayback | null>(null);

/** A browser without a decoder for the picture, as with HEVC, reports no error and plays only the sound. */
function isPictureMissing(view: VideoView | null): boolean {
  return Platform.OS === "web" && (view?.nativeRef.current as HTMLVideoElement | null)?.videoWidth === 0;
}

export function useViewerPlayback(media: DisplayMedia): ViewerPlayback {
  const source = useMediaSource(media, "view");
  const videoUri = media.kind === "video" ? source.uri : undefined;
  const videoViewRef = useRef<VideoView>(null);
  const [startedPlayer, setStartedPlayer] = useState<VideoPlayer>();
  // A link that expires during playback is renewed, which creates a new player.
  const resumePositionSec = useRef(0);
  const player = useVideoPlayer(videoUri ?? null, (newPlayer) => {
    if (videoUri) newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });

  useEffect(() => {
    resumePositionSec.current = 0;
  }, [source.cacheKey]);

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (startedPlayer === player) resumePositionSec.current = currentTime;
  });

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === "error") return source.handleError();
    if (status !== "readyToPlay" || startedPlayer === player) return;
    if (isPictureMissing(videoViewRef.current)) return source.handleError();
    if (resumePositionSec.current > 0) player.seekBy(resumePositionSec.current);
    setStartedPlayer(player);
    player.play();
  });
  // A layout effect, because a local file can be ready before a passive effect has subscribed.
  useLayoutEffect(() => {
    const subscription = player.addListener("statusChange", ({ status }) => handleStatus(status));
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    if (videoUri) return acquireAudioFocus(() => player.pause());
  }, [player, videoUri]);

  return { source, player: videoUri ? player : undefined, hasStarted: startedPlayer === player, videoViewRef };
}
