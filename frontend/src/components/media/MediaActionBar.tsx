import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export interface MediaAction {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A row of labelled icons, for the item in the viewer or the items selected in an album. */
export function MediaActionBar({ actions }: { actions: MediaAction[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {actions.map(({ label, icon: Icon, destructive, disabled, onPress }) => (
        <Touchable key={label} aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.action}>
          <Icon size={22} color={destructive ? colors.accent : colors.textMain} />
          <Typography variant="caption" centered maxFontSizeMultiplier={1.3}>
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  action: {
    flexGrow: 1,
    flexBasis: 72,
    maxWidth: 200,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.medium,
  },
});
