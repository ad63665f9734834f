import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { InlineIcon } from "./InlineIcon";
import { Typography } from "./Typography";

interface Props {
  title: string;
  caption: string;
  captionIcon?: LucideIcon;
  /** Shown when there is no `cover`. */
  icon: LucideIcon;
  /** Fills the leading square. */
  cover?: ReactNode;
  /** At the trailing edge. */
  children?: ReactNode;
}

/** A memory, anniversary or album as one compact row. */
export function RecordSummary({
  title,
  caption,
  captionIcon: CaptionIcon,
  icon: Icon,
  cover,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.cover, { backgroundColor: colors.accentWash }]}>
        {cover ?? <Icon size={22} strokeWidth={1.6} color={colors.accent} />}
      </View>
      <View style={styles.texts}>
        <Typography numberOfLines={2}>{title}</Typography>
        <View style={styles.caption}>
          {CaptionIcon && <InlineIcon icon={CaptionIcon} size={12} color={colors.textSecond} />}
          <Typography variant="caption" color="textSecond" style={styles.texts}>
            {caption}
          </Typography>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  cover: {
    width: 60,
    height: 60,
    borderRadius: radius.small,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  texts: { flex: 1, gap: 2 },
  caption: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
