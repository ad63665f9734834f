import { Directory, File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";

import { createClientId } from "@/utils/clientId";

export const SAVE_LOCATION = "your photos";

export async function requestSavePermission(): Promise<boolean> {
  const writeOnly = true;
  return (await requestPermissionsAsync(writeOnly)).granted;
}

export async function saveFromUrl(url: string): Promise<void> {
  // The library takes the type from the extension, and every link ends in a file name that has one.
  const directory = new Directory(Paths.cache, `download-${createClientId()}`);
  directory.create();
  try {
    const file = await File.downloadFileAsync(url, new File(directory, Paths.basename(url)));
    await Asset.create(file.uri);
  } finally {
    directory.delete();
  }
}
