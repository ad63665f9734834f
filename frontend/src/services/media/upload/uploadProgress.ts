import { ObservableValue } from "@/utils/ObservableValue";

import type { LocalFile } from "../LocalFile";

/** Bytes sent, by file name. It is outside redux because every change there is written to storage. */
export const sentBytesByName = new ObservableValue<Record<string, number>>({});

export function reportSentBytes(file: LocalFile, sentBytes: number): void {
  sentBytesByName.setValue({ ...sentBytesByName.getValue(), [file.name]: sentBytes });
}

export function clearSentBytes(file: LocalFile): void {
  const { [file.name]: _removed, ...others } = sentBytesByName.getValue();
  sentBytesByName.setValue(others);
}

/** From 0 to 1 in steps of 0.01, weighted by file size. */
export function getUploadProgress(files: readonly LocalFile[]): number {
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const sentBytes = files.reduce((sum, file) => sum + (sentBytesByName.getValue()[file.name] ?? 0), 0);
  return totalBytes === 0 ? 0 : Math.floor((100 * sentBytes) / totalBytes) / 100;
}
