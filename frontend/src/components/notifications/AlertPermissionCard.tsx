import * as Linking from "expo-linking";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Typography } from "@/components/ui/Typography";
import { useAlertPermission } from "@/hooks/notifications/useAlertPermission";
import { spacing } from "@/theme/tokens";

const TEXTS = {
  undetermined: {
    title: "Don't miss a day that matters",
    message: "Get reminders at 9 am, and hear when a message arrives.",
  },
  denied: {
    title: "Alerts are off on this device",
    message: Platform.select({
      web: "Reminders show in the app only. To get alerts, choose the icon at the start of the address bar and allow Notifications.",
      default: "Reminders show in the app only. You can allow alerts in Settings.",
    }),
  },
};

/** Offers alerts, or explains why there are none. It draws nothing once they are allowed. */
export function AlertPermissionCard(): ReactNode {
  const { permission, requestPermission } = useAlertPermission();
  if (permission === undefined || permission === "granted") return null;
  return (
    <Card style={styles.card}>
      <Typography variant="bodyStrong">{TEXTS[permission].title}</Typography>
      <Typography variant="small" color="textSecond">
        {TEXTS[permission].message}
      </Typography>
      {permission === "undetermined" && (
        <Button label="Turn on alerts" compact onPress={requestPermission} style={styles.action} />
      )}
      {permission === "denied" && Platform.OS !== "web" && (
        <Button label="Open settings" variant="outlined" compact onPress={Linking.openSettings} style={styles.action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
  action: { alignSelf: "flex-start", marginTop: spacing.sm },
});
