import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  icon: LucideIcon;
  title: string;
  detail: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function StatusCard({ icon: Icon, children, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} leading={<Icon size={22} color={colors.accent} />} />
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
