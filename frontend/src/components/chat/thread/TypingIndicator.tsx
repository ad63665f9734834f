import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BubbleSurface } from "@/components/chat/bubble/BubbleSurface";
import { useIsPartnerTyping } from "@/hooks/chat/useIsPartnerTyping";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import { spacing } from "@/theme/tokens";

import { TypingDot } from "./TypingDot";

const DOT_PHASES = [0, 0.15, 0.3];

export function TypingIndicator(): ReactNode {
  const { partner, isReadOnly } = useThreadContext();
  const isTyping = useIsPartnerTyping();
  if (!isTyping || isReadOnly) return null;
  return (
    <View accessible role="status" aria-label={`${partner.nickname} is typing`} style={styles.row}>
      <BubbleSurface isOwn={false} style={styles.bubble}>
        {DOT_PHASES.map((phase) => (
          <TypingDot key={phase} phase={phase} />
        ))}
      </BubbleSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingHorizontal: spacing.lg, paddingBottom: 10 },
  bubble: { flexDirection: "row", alignItems: "center", gap: 5, height: 40, paddingHorizontal: spacing.lg },
});
