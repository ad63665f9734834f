import { useEventListener } from "expo";
import { useAudioPlayer } from "expo-audio";
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, type Ref } from "react";

import { acquireAudioFocus } from "@/services/media/audioFocus";

const STATUS_INTERVAL_MS = 80;

export interface AudioPlaybackHandle {
  seekTo(positionSec: number): void;
}

interface Props {
  ref: Ref<AudioPlaybackHandle>;
  uri: string;
  initialPositionSec: number;
  rate: number;
  onPosition(positionSec: number): void;
  /** "interrupted": another sound, a call or unplugged headphones. */
  onStop(reason: "finished" | "interrupted"): void;
  onError(): void;
}

/** Plays `uri` for as long as it is mounted, so a native player exists only for the message that is playing. */
export function AudioPlayback({ ref, uri, initialPositionSec, rate, onPosition, onStop, onError }: Props): null {
  const player = useAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
  const phase = useRef<"loading" | "starting" | "playing">("loading");
  useImperativeHandle(ref, () => ({ seekTo: (positionSec) => void player.seekTo(positionSec) }), [player]);
  useEffect(() => {
    player.setPlaybackRate(rate, "high");
  }, [player, rate]);

  const hasLostFocus = useRef(false);
  const handleFocusLoss = useEffectEvent(() => {
    hasLostFocus.current = true;
    onStop("interrupted");
  });
  useEffect(() => {
    player.play();
    return acquireAudioFocus(() => handleFocusLoss());
  }, [player]);

  // `pause` lets other apps' audio resume, and the release in the passive cleanup does not. On iOS it deactivates the
  // audio session, which would stop a sound or recording that has taken the focus.
  useLayoutEffect(
    () => () => {
      if (phase.current === "playing" && !hasLostFocus.current) player.pause();
    },
    [player],
  );

  useEventListener(player, "playbackStatusUpdate", (status) => {
    if (status.error) return onError();
    if (status.didJustFinish) return onStop("finished");
    if (!status.isLoaded) return;
    if (phase.current === "loading") {
      phase.current = "starting";
      if (initialPositionSec > 0) void player.seekTo(initialPositionSec);
    } else if (status.playing) {
      phase.current = "playing";
      onPosition(status.currentTime);
    } else if (phase.current === "playing" && player.paused && !status.isBuffering) {
      onStop("interrupted");
    }
  });

  return null;
}
