import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MessageLineProps } from "./MessageLineProps";

/** A bubble and the space beside it, where a screen reader finds the message's menu. */
export function MessageLine({ isOwn, menuLabel, onOpenMenu, children }: MessageLineProps): ReactNode {
  return (
    <View style={isOwn ? styles.ownLine : styles.partnerLine}>
      {children}
      <View
        accessible
        role="button"
        aria-label={menuLabel}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onOpenMenu}
        onAccessibilityTap={onOpenMenu}
        style={styles.gutter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ownLine: { flexDirection: "row-reverse" },
  partnerLine: { flexDirection: "row" },
  gutter: { flex: 1 },
});
