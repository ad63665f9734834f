import { Linking, Platform } from "react-native";

import { confirmAction } from "@/services/dialogs";

const EXPLANATIONS = {
  Camera: "Moonthread needs the camera to take a photo or video. It only opens when you ask.",
  Microphone: "Moonthread needs the microphone to record your voice. It only listens while you record.",
  Photos: "Moonthread needs to add to your photo library to save this. It doesn't read your other photos.",
};

/** Explains a refused permission and leads to its setting. A page cannot open a browser's, so it lists the steps. */
export async function explainDeniedPermission(permission: keyof typeof EXPLANATIONS): Promise<void> {
  const explanation = {
    title: `${permission} access is off`,
    message: EXPLANATIONS[permission],
    cancelLabel: "Not now",
  };
  if (Platform.OS === "web") {
    const steps = [
      "Choose the icon at the start of the address bar.",
      `Set ${permission} to Allow.`,
      "Come back and try again.",
    ];
    await confirmAction({ ...explanation, consequences: steps, confirmLabel: "Got it" });
  } else if (await confirmAction({ ...explanation, confirmLabel: "Open settings" })) {
    await Linking.openSettings();
  }
}
