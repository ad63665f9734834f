import { useAudioRecorder } from "expo-audio";
import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect, useMemo, useSyncExternalStore } from "react";

import { useAccount } from "@/hooks/useAccount";
import { useDraft } from "@/hooks/useDraft";
import { useMe } from "@/hooks/useMe";
import type { LocalFile } from "@/services/media/LocalFile";
import { deleteLocalFile } from "@/services/media/localFileStore";
import { RECORDING_OPTIONS } from "@/services/voice/audioSession";
import { VoiceRecorder, type RecordingMeter, type RecordingMode } from "@/services/voice/VoiceRecorder";
import type { ObservableValue } from "@/utils/ObservableValue";

export interface VoiceRecorderControls {
  /** True while recording, and while a kept recording waits for Send or Discard. */
  isActive: boolean;
  mode: RecordingMode | undefined;
  keptFile: LocalFile | undefined;
  /** Changes many times a second, so only the component that draws it subscribes. */
  meter: ObservableValue<RecordingMeter>;
  startRecording(mode: RecordingMode): void;
  lockRecording(): void;
  keepRecording(): void;
  sendRecording(): void;
  discardRecording(): void;
}

export function useVoiceRecorder(onSend: (file: LocalFile) => void): VoiceRecorderControls {
  const { userId } = useAccount();
  const { coupleId } = useMe();
  const [draft, setKeptFile] = useDraft<LocalFile>("voiceRecording");
  // A recording made for a former partner must not reach the next one.
  const keptFile = draft?.coupleId === coupleId ? draft.value : undefined;

  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const recorder = useMemo(
    () => new VoiceRecorder(userId, nativeRecorder, setKeptFile),
    [userId, nativeRecorder, setKeptFile],
  );
  const mode = useSyncExternalStore(recorder.mode.subscribe, recorder.mode.getValue);

  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (!isScreenFocused) void recorder.stopRecording("keep");
  }, [isScreenFocused, recorder]);
  // The composer unmounts when the couple or the session ends. A layout effect runs before the recorder's release.
  useLayoutEffect(() => () => void recorder.stopRecording("discard"), [recorder]);

  async function sendRecording(): Promise<void> {
    const file = keptFile ?? (await recorder.stopRecording("send"));
    if (!file) return;
    onSend(file);
    setKeptFile(undefined);
  }

  async function discardRecording(): Promise<void> {
    setKeptFile(undefined);
    if (keptFile) await deleteLocalFile(userId, keptFile.name);
    else await recorder.stopRecording("discard");
  }

  return {
    isActive: mode !== undefined || keptFile !== undefined,
    mode,
    keptFile,
    meter: recorder.meter,
    startRecording: (startMode) => void recorder.startRecording(startMode),
    lockRecording: () => recorder.lockRecording(),
    keepRecording: () => void recorder.stopRecording("keep"),
    sendRecording: () => void sendRecording(),
    discardRecording: () => void discardRecording(),
  };
}
