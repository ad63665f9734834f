import { File, Paths } from "expo-file-system";

let fileCount = 0;

/** Writes a file where pickers and recorders leave theirs, and returns its URI. */
export function createCacheFile(extension: string, content: string | Uint8Array = "content") {
  const file = new File(Paths.cache, `file-${++fileCount}.${extension}`);
  file.create();
  file.write(content);
  return file.uri;
}
