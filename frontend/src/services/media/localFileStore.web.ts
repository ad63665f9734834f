import { createStore, del, get, keys, set } from "idb-keyval";

const blobStore = createStore("moonthread-unsent", "files");

/** One object URL for each stored blob, so that the browser decodes a picture once. */
const objectUrls = new Map<string, string>();

function getStoreKey(userId: string, name: string): string {
  return `${userId}/${name}`;
}

export async function storeLocalFile(userId: string, name: string, sourceUri: string): Promise<number> {
  const blob = await (await fetch(sourceUri)).blob();
  await set(getStoreKey(userId, name), blob, blobStore);
  deleteFileAtUri(sourceUri);
  return blob.size;
}

export async function findLocalFileUri(userId: string, name: string): Promise<string | undefined> {
  const key = getStoreKey(userId, name);
  const blob = await get<Blob>(key, blobStore);
  if (!blob) return undefined;
  if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
  return objectUrls.get(key);
}

export async function listLocalFileNames(userId: string): Promise<string[]> {
  const prefix = getStoreKey(userId, "");
  const storeKeys = await keys<string>(blobStore);
  return storeKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function deleteLocalFile(userId: string, name: string): Promise<void> {
  const key = getStoreKey(userId, name);
  await del(key, blobStore);
  const objectUrl = objectUrls.get(key);
  if (objectUrl) deleteFileAtUri(objectUrl);
  objectUrls.delete(key);
}

export function deleteFileAtUri(uri: string): void {
  URL.revokeObjectURL(uri);
}
