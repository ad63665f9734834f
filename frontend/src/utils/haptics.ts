import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// On Android the iOS functions run the vibration motor and ignore the system's touch feedback setting. The two Android
// effects below exist on every API level.

export function playTapHaptic(): void {
  if (Platform.OS === "ios") void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  else void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
}

export function playSuccessHaptic(): void {
  if (Platform.OS === "ios") void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  else void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press);
}
