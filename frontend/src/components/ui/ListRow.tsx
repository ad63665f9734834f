import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { useScaledLength } from "@/theme/useScaledLength";
import { useTheme } from "@/theme/useTheme";

import { Touchable } from "./motion/Touchable";
import { Typography } from "./Typography";

const MIN_CONTENT_WIDTH = 116;

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  /** A control of its own, outside the row's press target. Without it, a pressable row shows a chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  detail,
  icon: Icon,
  leading,
  trailing,
  onPress,
  destructive,
  disabled,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  // `trailing` wraps to its own line when large text needs the room.
  const contentStyle = [styles.content, { flexBasis: useScaledLength(MIN_CONTENT_WIDTH) }];
  const content = (
    <>
      {leading}
      {Icon && <Icon size={20} color={destructive ? colors.accent : colors.textSecond} />}
      <View style={styles.texts}>
        <Typography variant="bodyStrong" color={destructive ? "accent" : "textMain"}>
          {title}
        </Typography>
        {detail ? (
          <Typography variant="small" color="textSecond">
            {detail}
          </Typography>
        ) : null}
      </View>
      {onPress && trailing === undefined && !destructive && <ChevronRight size={18} color={colors.textQuiet} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable feedback="fade" disabled={disabled} onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  trailing: { marginLeft: -spacing.xs, paddingRight: spacing.lg, paddingVertical: 6, maxWidth: "100%" },
});
