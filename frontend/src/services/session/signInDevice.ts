import { modelName, osName } from "expo-device";
import { Platform } from "react-native";

import { getDeviceTimeZone } from "@/services/deviceInfo";

/** The device fields of a sign-in request. */
export function describeSignInDevice(): { deviceName: string | undefined; timeZone: string | undefined } {
  const browserName = osName ? `Browser on ${osName}` : "Browser";
  return { deviceName: Platform.OS === "web" ? browserName : (modelName ?? undefined), timeZone: getDeviceTimeZone() };
}
