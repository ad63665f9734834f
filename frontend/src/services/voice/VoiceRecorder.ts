import { MAX_RECORDING_SECONDS, SECOND_MS } from "@moonthread/core/base";
import { focusManager } from "@tanstack/react-query";
import type { AudioRecorder } from "expo-audio";

import { acquireAudioFocus } from "@/services/media/audioFocus";
import type { LocalFile } from "@/services/media/LocalFile";
import { createLocalFileName } from "@/services/media/localFileNames";
import { deleteFileAtUri, storeLocalFile } from "@/services/media/localFileStore";
import { showToast } from "@/services/toasts";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";
import { playTapHaptic } from "@/utils/haptics";
import { ObservableValue } from "@/utils/ObservableValue";
import { acquireWakeLock } from "@/utils/wakeLock";

import { requestMicrophone, startRecorder, stopRecorder } from "./audioSession";
import { convertDecibelsToLevel, createWaveform } from "./waveform";

export const MIN_RECORDING_SECONDS = 0.5;
const POLL_INTERVAL_MS = 80;

/** A "held" recording ends when the finger lifts; a "locked" one goes on. */
export type RecordingMode = "held" | "locked";
/** "keep" leaves the choice between Send and Discard to the user. */
export type RecordingOutcome = "send" | "keep" | "discard";

export interface RecordingMeter {
  durationSec: number;
  levels: number[];
}

/** Records one voice message at a time. Anything that interrupts a recording keeps it; nothing sends it unasked. */
export class VoiceRecorder {
  readonly mode = new ObservableValue<RecordingMode | undefined>(undefined);
  readonly meter = new ObservableValue<RecordingMeter>({ durationSec: 0, levels: [] });
  /** Resolves to whether the microphone opened. Undefined when there is no recording to stop. */
  private pendingStart: Promise<boolean> | undefined;
  private stopMonitoring: Cleanup | undefined;

  constructor(
    private readonly userId: string,
    private readonly recorder: AudioRecorder,
    private readonly onKept: (file: LocalFile) => void,
  ) {}

  async startRecording(mode: RecordingMode): Promise<void> {
    if (this.mode.getValue()) return;
    this.meter.setValue({ durationSec: 0, levels: [] });
    this.mode.setValue(mode);
    this.pendingStart = this.openMicrophone().catch(() => {
      showToast("The microphone is busy or missing. Please try again.", { tone: "error" });
      return false;
    });
    if (!(await this.pendingStart)) await this.stopRecording("discard");
  }

  lockRecording(): void {
    if (this.mode.getValue() !== "held") return;
    playTapHaptic();
    this.mode.setValue("locked");
  }

  /** Resolves to the stored file, unless the recording was discarded, failed or was too short. */
  async stopRecording(outcome: RecordingOutcome): Promise<LocalFile | undefined> {
    const { pendingStart } = this;
    if (!pendingStart) return undefined;
    this.pendingStart = undefined;
    try {
      // The finger may lift before the microphone has opened.
      const file = (await pendingStart) ? await this.closeMicrophone(outcome) : undefined;
      if (file && outcome === "keep") this.onKept(file);
      return file;
    } catch {
      if (outcome !== "discard") showToast("That recording couldn't be saved. Please try again.", { tone: "error" });
      return undefined;
    } finally {
      this.mode.setValue(undefined);
    }
  }

  private readonly keepRecording = (): void => void this.stopRecording("keep");

  private async openMicrophone(): Promise<boolean> {
    if (!(await requestMicrophone())) return false;
    // iOS plays no haptics while it records.
    playTapHaptic();
    const releaseAudioFocus = acquireAudioFocus(this.keepRecording);
    await startRecorder(this.recorder);
    const pollTimer = setInterval(() => this.pollStatus(), POLL_INTERVAL_MS);
    const unsubscribeFocus = focusManager.subscribe((isInForeground) => {
      if (!isInForeground) this.keepRecording();
    });
    const releaseWakeLock = acquireWakeLock();
    this.stopMonitoring = combineCleanups(releaseAudioFocus, releaseWakeLock, unsubscribeFocus, () =>
      clearInterval(pollTimer),
    );
    return true;
  }

  private pollStatus(): void {
    const { isRecording, durationMillis, metering } = this.recorder.getStatus();
    // A call pauses the recorder without an event.
    if (!isRecording) return this.keepRecording();
    const durationSec = durationMillis / SECOND_MS;
    this.meter.setValue({ durationSec, levels: [...this.meter.getValue().levels, convertDecibelsToLevel(metering)] });
    if (durationSec >= MAX_RECORDING_SECONDS) {
      showToast(`A voice message can be up to ${MAX_RECORDING_SECONDS} seconds. Yours is ready to send.`);
      this.keepRecording();
    }
  }

  private async closeMicrophone(outcome: RecordingOutcome): Promise<LocalFile | undefined> {
    this.stopMonitoring?.();
    // The recorder's own duration returns to 0 when it stops.
    const { durationSec, levels } = this.meter.getValue();
    const uri = await stopRecorder(this.recorder);
    if (outcome === "discard" || durationSec < MIN_RECORDING_SECONDS) {
      if (outcome === "send") showToast("That was too short. Hold to record, and let go to send.");
      if (uri) deleteFileAtUri(uri);
      return undefined;
    }
    if (!uri) throw new Error("the recorder stopped without a file");
    const name = createLocalFileName("m4a");
    const sizeBytes = await storeLocalFile(this.userId, name, uri);
    const waveform = createWaveform(levels);
    return { name, kind: "audio", purpose: "chat", sizeBytes, durationSec, waveform };
  }
}
