import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function DatePartButton({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string | number;
  onPress(): void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${label} ${value}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.raised, borderColor: colors.fieldBorder }]}
    >
      <View>
        <Typography variant="caption" color="textSecond">
          {label}
        </Typography>
        <Typography variant="bodyStrong">{value}</Typography>
      </View>
      <ChevronDown size={16} color={colors.textSecond} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minWidth: "28%",
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.medium,
    borderWidth: 1,
  },
});
