import { Directory, File, Paths } from "expo-file-system";

// Pickers and recorders write to the cache directory, which the system may empty at any time.
function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, "unsent", userId);
}

/** Moves the temporary file at `sourceUri` into the user's storage, and returns its size in bytes. */
export async function storeLocalFile(userId: string, name: string, sourceUri: string): Promise<number> {
  const directory = getUserDirectory(userId);
  directory.create({ intermediates: true, idempotent: true });
  const destination = new File(directory, name);
  await new File(sourceUri).move(destination);
  return destination.size;
}

/** Resolves to undefined when the file is missing. */
export async function findLocalFileUri(userId: string, name: string): Promise<string | undefined> {
  const file = new File(getUserDirectory(userId), name);
  return file.exists ? file.uri : undefined;
}

export async function listLocalFileNames(userId: string): Promise<string[]> {
  const directory = getUserDirectory(userId);
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

export async function deleteLocalFile(userId: string, name: string): Promise<void> {
  deleteFileAtUri(new File(getUserDirectory(userId), name).uri);
}

/** Does nothing when the file has already been moved or deleted. */
export function deleteFileAtUri(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
