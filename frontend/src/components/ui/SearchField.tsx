import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { BareInput } from "./BareInput";
import { IconButton } from "./IconButton";

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <BareInput
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <View style={styles.icon}>
        <Search size={18} color={colors.textQuiet} />
      </View>
      {props.value !== "" && (
        <IconButton icon={X} label="Clear search" onPress={() => props.onChangeText("")} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  input: {
    minHeight: 46,
    paddingHorizontal: layout.minTargetSize,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  icon: { position: "absolute", left: spacing.lg, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
