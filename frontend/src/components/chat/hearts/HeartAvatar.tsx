import type { UserSummary } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Touchable } from "@/components/ui/motion/Touchable";
import { useAccount } from "@/hooks/useAccount";
import { sendHeart } from "@/services/chat/hearts";
import { showToast } from "@/services/toasts";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  partner: UserSummary;
  size: number;
  isOnline: boolean;
}

/** The partner's avatar. Holding it sends a heart. */
export function HeartAvatar({ partner, size, isOnline }: Props): ReactNode {
  const { colors } = useTheme();
  const account = useAccount();

  // The toast's button is the path for a keyboard or a screen reader, which cannot hold.
  function showHoldHint(): void {
    showToast("Hold to send a heart", { action: { label: "Send one", onPress: () => sendHeart(account) } });
  }

  return (
    <Touchable
      aria-label={`Send ${partner.nickname} a heart`}
      delayLongPress={400}
      onLongPress={() => sendHeart(account)}
      onPress={showHoldHint}
      style={styles.target}
    >
      <Avatar user={partner} tone="partner" size={size} />
      {isOnline && <View style={[styles.dot, { backgroundColor: colors.success, borderColor: colors.ground[0] }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.pill, userSelect: "none" },
  dot: {
    position: "absolute",
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2.5,
  },
});
