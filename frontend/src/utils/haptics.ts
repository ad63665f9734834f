import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// On the web the library uses the vibration motor, which is too coarse and logs an error before the first tap.
const supportsHaptics = Platform.OS !== "web";

export function playTapHaptic(): void {
  if (supportsHaptics) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  if (supportsHaptics) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
