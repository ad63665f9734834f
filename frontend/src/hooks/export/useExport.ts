import { api, ApiError } from "@moonthread/core/base";
import { useEffect, useRef, useState } from "react";

import { useAccount } from "@/hooks/useAccount";
import { exportTransfer } from "@/services/export/exportTransfer";
import { showErrorToast } from "@/services/toasts";

const INTERRUPTION_MESSAGE = "The export didn't finish. Check your connection and try again.";

type ExportState =
  | { status: "idle"; errorMessage?: string }
  | { status: "running"; receivedBytes: number }
  | { status: "finished"; fileName: string };

interface ExportControls {
  state: ExportState;
  startExport(): Promise<void>;
  cancelExport(): void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExport(chatId: string | undefined, estimatedBytes: number): ExportControls {
  const account = useAccount();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), []);

  async function startExport(): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = (receivedBytes: number): void =>
      setState((current) => (current.status === "running" ? { ...current, receivedBytes } : current));
    setState({ status: "running", receivedBytes: 0 });
    try {
      const link = await account.client.call(api.createExportLink, { body: { chatId }, signal });
      await exportTransfer.downloadArchive(account, { link, estimatedBytes, signal, onProgress });
      setState({ status: "finished", fileName: link.fileName });
      exportTransfer.shareArchive?.(link.fileName).catch(showErrorToast);
    } catch (error) {
      const errorMessage = error instanceof ApiError ? error.message : INTERRUPTION_MESSAGE;
      setState({ status: "idle", errorMessage: signal.aborted ? undefined : errorMessage });
    }
  }

  return { state, startExport, cancelExport: () => abortController.current?.abort() };
}
