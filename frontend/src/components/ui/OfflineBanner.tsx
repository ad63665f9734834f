import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "@/hooks/useIsOffline";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { InlineIcon } from "./InlineIcon";
import { Typography } from "./Typography";

export function OfflineBanner(): ReactNode {
  const { colors } = useTheme();
  if (!useIsOffline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.raised, borderColor: colors.border }]}
    >
      <InlineIcon icon={CloudOff} size={16} color={colors.textSecond} />
      <Typography variant="smallStrong">Offline</Typography>
      <Typography variant="caption" color="textSecond" maxFontSizeMultiplier={1.5} style={styles.detail}>
        {"We'll catch up later."}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  detail: { flex: 1 },
});
