import AsyncStorage from "@react-native-async-storage/async-storage";

import { createClientId } from "@/utils/clientId";

const STORAGE_KEY = "moonthread.installationId";

/** The push token. With no push vendor it is a random id, created once for each installation. */
export async function getInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId) return storedId;
  const installationId = createClientId();
  await AsyncStorage.setItem(STORAGE_KEY, installationId);
  return installationId;
}
