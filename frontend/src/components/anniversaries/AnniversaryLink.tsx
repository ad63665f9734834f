import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { AUDIENCES } from "@/components/audience/audiences";
import { Touchable } from "@/components/ui/motion/Touchable";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";
import { radius } from "@/theme/tokens";

interface Props {
  anniversary: LocalAnniversary;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Makes a card open its anniversary. */
export function AnniversaryLink({ anniversary, children, style }: Props): ReactNode {
  const { id, visibility } = anniversary;
  return (
    <Touchable
      accessibilityHint={AUDIENCES[visibility].label}
      onPress={() => router.push(`/anniversaries/${id}`)}
      style={[styles.target, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
});
