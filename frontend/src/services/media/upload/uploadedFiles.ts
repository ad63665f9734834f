import { isLocalFile, type DisplayMedia, type LocalFile } from "../LocalFile";

const localNamesByObjectKey = new Map<string, string>();

export function recordUpload(file: LocalFile, objectKey: string): void {
  localNamesByObjectKey.set(objectKey, file.name);
}

/** The same for a local file and its uploaded copy, so a sent photo stays on screen until that copy has loaded. */
export function getRecyclingKey(media: DisplayMedia): string {
  return isLocalFile(media) ? media.name : (localNamesByObjectKey.get(media.objectKey) ?? media.objectKey);
}
