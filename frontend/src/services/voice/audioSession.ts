import { SECOND_MS } from "@moonthread/core/base";
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";
import { Platform } from "react-native";

import { acquireAudioFocus, isAudioFocusHeld } from "@/services/media/audioFocus";
import { explainDeniedPermission } from "@/services/media/permissions";
import { showToast } from "@/services/toasts";

/** In a browser `stop()` never resolves once the microphone has been unplugged. */
const STOP_TIMEOUT_MS = 10 * SECOND_MS;

/** HIGH_QUALITY is AAC on both phones; LOW_QUALITY would be AMR on Android. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Each call resets the fields that it omits, and without `playsInSilentMode` iOS mutes playback and refuses to record. */
function setAudioMode(mode: "playback" | "recording"): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: mode === "recording",
    interruptionMode: "doNotMix",
  });
}

/** Asks on first use, and explains a refusal. */
export async function requestMicrophone(): Promise<boolean> {
  if (Platform.OS === "web" && !window.isSecureContext) {
    showToast("Browsers only allow voice messages on a secure (https) address.", { tone: "error" });
    return false;
  }
  const isGranted =
    (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
  if (!isGranted) void explainDeniedPermission("Microphone");
  return isGranted;
}

export async function startRecorder(recorder: AudioRecorder): Promise<void> {
  await setAudioMode("recording");
  // Without options iOS reuses the previous recording's file.
  await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
  recorder.record();
}

async function endRecordingSession(): Promise<void> {
  await setAudioMode("playback");
  // iOS resumes other apps' audio only once this session is inactive. Elsewhere the call would disable all playback.
  if (Platform.OS !== "ios" || isAudioFocusHeld()) return;
  // It rejects during a phone call, which must not fail the recording.
  await setIsAudioActiveAsync(false).catch(() => undefined);
}

/** Resolves to the recording's URI, or to null when it failed. */
export async function stopRecorder(recorder: AudioRecorder): Promise<string | null> {
  // On Android a failed `stop()` still resolves; only the status event tells.
  let hasError = false;
  const subscription = recorder.addListener("recordingStatusUpdate", (status) => (hasError ||= status.hasError));
  const timeout = new Promise<"timeout">((resolve) => setTimeout(() => resolve("timeout"), STOP_TIMEOUT_MS));
  try {
    const outcome = await Promise.race([recorder.stop(), timeout]).finally(endRecordingSession);
    return hasError || outcome === "timeout" ? null : recorder.uri;
  } finally {
    subscription.remove();
  }
}

/** Stops any other sound or recording, and sets the mode in which the iOS silent switch mutes nothing. */
export async function preparePlayback(): Promise<void> {
  acquireAudioFocus(() => undefined);
  // A mode that cannot be set, as during a call, surfaces as a playback error.
  await setAudioMode("playback").catch(() => undefined);
}
