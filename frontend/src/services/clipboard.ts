import { setStringAsync } from "expo-clipboard";

import { showToast } from "./toasts";

export async function copyText(text: string, confirmation = "Copied"): Promise<void> {
  if (await setStringAsync(text)) showToast(confirmation, { tone: "success" });
  else showToast("Couldn't copy that.", { tone: "error" });
}
