import Constants from "expo-constants";
import { Platform } from "react-native";

// On a phone, localhost is the phone; the API runs on the machine that serves the bundle.
const hostname = Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];

export const serverUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
