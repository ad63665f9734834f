import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/useLayout";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { IconButton } from "./IconButton";
import { KeyboardAvoidingView } from "./keyboard";
import { Entrance } from "./motion/Entrance";
import { Typography } from "./Typography";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** The scrim and panel of a sheet: at the bottom on a phone, centred in a wide window. */
export function SheetPanel({ title, onClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        isWide && styles.wideContainer,
        { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.xl },
      ]}
    >
      <Entrance
        style={[
          styles.panel,
          isWide && styles.widePanel,
          { backgroundColor: colors.ground[1], borderColor: colors.border },
        ]}
      >
        <View style={styles.header}>
          <Typography role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Typography>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
        >
          {children}
        </ScrollView>
      </Entrance>
      {/* After the panel in document order, so that the initial focus goes to the panel. */}
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  wideContainer: { justifyContent: "center", paddingBottom: spacing.xl },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: 480,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    overflow: "hidden",
  },
  widePanel: { borderRadius: radius.sheet },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
