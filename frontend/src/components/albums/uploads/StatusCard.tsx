import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { InlineIcon } from "@/components/ui/InlineIcon";
import { Typography } from "@/components/ui/Typography";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  icon: LucideIcon;
  title: string;
  detail: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function StatusCard({ icon, title, detail, trailing, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <InlineIcon icon={icon} size={20} color={colors.accent} />
          <Typography variant="bodyStrong" style={styles.title}>
            {title}
          </Typography>
          {trailing}
        </View>
        <Typography variant="small" color="textSecond">
          {detail}
        </Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  texts: { gap: spacing.xs },
  // The row is as tall as the trailing button's target, and extends into the card's padding.
  heading: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.md },
});
