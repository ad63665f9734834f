import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { useCouple } from "@/hooks/useCouple";
import { useLayout } from "@/hooks/useLayout";
import { useToday } from "@/hooks/useToday";
import { listPresets, type Preset } from "@/services/anniversaries/presets";
import { spacing } from "@/theme/tokens";

/** One row that scrolls on a phone. It wraps in a wide window, where a mouse cannot scroll sideways. */
export function PresetChips({ onSelect }: { onSelect(preset: Preset): void }): ReactNode {
  const { isWide } = useLayout();
  const presets = listPresets(useToday(), useCouple());
  return (
    <ScrollView
      horizontal={!isWide}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, isWide && styles.wrappedChips]}
    >
      {presets.map((preset) => (
        <Chip key={preset.title} label={preset.title} onPress={() => onSelect(preset)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.page },
  chips: { flexDirection: "row", columnGap: spacing.sm, paddingHorizontal: spacing.page },
  wrappedChips: { flexWrap: "wrap" },
});
