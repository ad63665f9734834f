import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Touchable } from "./motion/Touchable";
import { Typography } from "./Typography";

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
        <Touchable feedback="fade" disabled={disabled} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  trailing: { paddingRight: spacing.md, maxWidth: "50%" },
});
