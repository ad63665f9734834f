import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Illustration } from "@/components/brand/Illustration";
import { spacing } from "@/theme/tokens";

import { Button } from "./Button";
import { Entrance } from "./motion/Entrance";
import { Typography } from "./Typography";

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; variant?: "filled" | "outlined" };
}

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <Entrance style={styles.container}>
      <Illustration icon={icon} />
      <Typography variant="heading" centered style={styles.title}>
        {title}
      </Typography>
      <Typography color="textSecond" centered style={styles.message}>
        {message}
      </Typography>
      {action && <Button {...action} style={styles.action} />}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xxl,
  },
  title: { maxWidth: "100%", marginTop: spacing.xs },
  message: { width: "100%", maxWidth: 320 },
  action: { marginTop: spacing.md },
});
