import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import type { ViewerAction } from "./ViewerProps";
import { ViewerScrim } from "./ViewerScrim";

interface Props {
  text?: string | null;
  actions: ViewerAction[];
  /** A video's controls. */
  children?: ReactNode;
}

export function ViewerFooter({ text, actions, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      <ViewerScrim edge="bottom" />
      <View style={styles.column}>
        {text ? (
          <Typography color="onButton" numberOfLines={3} style={styles.text}>
            {text}
          </Typography>
        ) : null}
        {children}
        <View style={styles.actions}>
          {actions.map(({ label, icon: Icon, destructive, onPress }) => (
            <Touchable key={label} aria-label={label} onPress={() => onPress()} style={styles.action}>
              <Icon size={22} color={destructive ? colors.accent : colors.onButton} />
              <Typography variant="caption" color="onButton" centered maxFontSizeMultiplier={1.4}>
                {label}
              </Typography>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: layout.maxColumnWidth, alignSelf: "center", paddingHorizontal: spacing.sm },
  text: { margin: spacing.md, marginBottom: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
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
