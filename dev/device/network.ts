import { getAdapter } from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Network } from "@/api/Network";

const apiPort = process.env.EXPO_PUBLIC_API_PORT;
// On a phone, localhost is the phone; the API runs on the machine that serves the bundle.
const hostname = Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
const serverUrl = `http://${hostname}:${apiPort}`;

/** The server builds media, upload and export links from its `PUBLIC_URL`, which in development is localhost. */
function rewriteLinks(json: string): string {
  return json.replaceAll(`"http://localhost:${apiPort}/`, `"${serverUrl}/`);
}

export const network: Network = {
  serverUrl,

  async httpAdapter(config) {
    const response = await getAdapter("xhr")(config);
    return { ...response, data: rewriteLinks(response.data) };
  },

  createWebSocket(url) {
    const socket = new WebSocket(url);
    // Listeners run in order and share the event, so the app's `onmessage` receives the rewritten frame.
    socket.addEventListener("message", (event) => {
      Object.defineProperty(event, "data", { value: rewriteLinks(event.data) });
    });
    return socket;
  },
};
