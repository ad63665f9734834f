import type { AssistantMode } from "@moonthread/core/base";
import { ASSISTANT_MODES } from "@moonthread/core/contract";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { useLayout } from "@/hooks/useLayout";
import { MODE_LABELS } from "@/services/assistant/modes";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Leaves part of the previous chip visible, which shows that the row scrolls. */
const SELECTED_CHIP_INSET_FRACTION = 0.2;

interface Props {
  mode: AssistantMode;
  /** Shows every chip at once, instead of one row that scrolls. */
  wraps?: boolean;
  onChange(mode: AssistantMode): void;
}

export function ModeChips({ mode, wraps, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const { columnWidth } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<AssistantMode, number>>>({});
  const selectedOffset = chipOffsets[mode] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - columnWidth * SELECTED_CHIP_INSET_FRACTION) });
  }, [selectedOffset, columnWidth]);

  const chips = (
    <View role="radiogroup" aria-label="Mode" style={[styles.row, wraps ? styles.wrappedRow : styles.scrolledRow]}>
      {ASSISTANT_MODES.map((option) => (
        <View
          key={option}
          onLayout={({ nativeEvent }) => setChipOffsets((offsets) => ({ ...offsets, [option]: nativeEvent.layout.x }))}
        >
          <Chip
            label={MODE_LABELS[option]}
            selected={option === mode}
            onPress={() => option !== mode && onChange(option)}
          />
        </View>
      ))}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { borderBottomColor: colors.border }]}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  row: { flexDirection: "row", columnGap: spacing.sm },
  wrappedRow: { flexWrap: "wrap", justifyContent: "center" },
  scrolledRow: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
});
