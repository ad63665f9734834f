import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { InlineIcon } from "./InlineIcon";
import { Typography } from "./Typography";

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Says how a memory on screen differs from what the server holds. */
export function NoticeBox({ icon: Icon, title, message, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.accentWash }]}>
      <View role="status" style={styles.row}>
        <InlineIcon icon={Icon} size={18} color={colors.accent} />
        <View style={styles.texts}>
          <Typography variant="smallStrong">{title}</Typography>
          {message ? (
            <Typography variant="small" color="textSecond">
              {message}
            </Typography>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.md, padding: spacing.md, borderRadius: radius.medium },
  row: { flexDirection: "row", gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
