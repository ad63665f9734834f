import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AccentFill } from "@/components/ui/AccentFill";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const JOINED_CORNER_RADIUS = 6;

interface Props {
  isOwn: boolean;
  joinsPrevious?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bubble's shape and colour. The corners on the sender's side tighten where bubbles are grouped. */
export function BubbleSurface({ isOwn, joinsPrevious, style, children }: Props): ReactNode {
  const { colors } = useTheme();
  if (isOwn) {
    return (
      <AccentFill style={[styles.bubble, styles.own, joinsPrevious && styles.ownJoined, style]}>{children}</AccentFill>
    );
  }
  const colorStyle = { backgroundColor: colors.raised, boxShadow: `inset 0 0 0 1px ${colors.border}` };
  return (
    <View style={[styles.bubble, styles.partner, joinsPrevious && styles.partnerJoined, colorStyle, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "100%", borderRadius: radius.card, overflow: "hidden" },
  own: { borderBottomRightRadius: JOINED_CORNER_RADIUS },
  ownJoined: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  partner: { borderBottomLeftRadius: JOINED_CORNER_RADIUS },
  partnerJoined: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
});
