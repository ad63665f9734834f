import { formatDate, type Memory } from "@moonthread/core/base";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AUDIENCES } from "@/components/audience/audiences";
import { MemorySummary } from "@/components/memories/MemorySummary";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/motion/Touchable";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface Props {
  memory: Memory;
  isSelected: boolean;
  onToggle(): void;
}

export function SelectableMemoryRow({ memory, isSelected, onToggle }: Props): ReactNode {
  const { colors } = useTheme();
  const { icon, label } = AUDIENCES[memory.visibility];
  return (
    <Touchable role="checkbox" aria-checked={isSelected} feedback="fade" onPress={() => onToggle()}>
      <Card style={[styles.card, isSelected && { borderColor: colors.thread }]}>
        <MemorySummary content={memory} captionIcon={icon} caption={`${label} · ${formatDate(memory.date, "D MMM")}`}>
          {isSelected ? <CircleCheck size={24} color={colors.accent} /> : <Circle size={24} color={colors.outline} />}
        </MemorySummary>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
