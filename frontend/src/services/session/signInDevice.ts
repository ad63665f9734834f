import { Platform } from "react-native";

import { getDeviceTimeZone } from "@/services/deviceInfo";

/** The device fields of a sign-in request. */
export async function describeSignInDevice(): Promise<{
  deviceName: string | undefined;
  timeZone: string | undefined;
}> {
  // In a browser expo-device includes a user-agent parser, which would otherwise be in the shared chunk.
  const { modelName, osName } = await import("expo-device");
  const browserName = osName ? `Browser on ${osName}` : "Browser";
  return { deviceName: Platform.OS === "web" ? browserName : (modelName ?? undefined), timeZone: getDeviceTimeZone() };
}
