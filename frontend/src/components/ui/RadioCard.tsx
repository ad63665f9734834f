import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { ListRow } from "./ListRow";
import { Touchable } from "./motion/Touchable";

interface Props {
  icon: LucideIcon;
  title: string;
  detail: string;
  selected: boolean;
  onPress(): void;
  disabled?: boolean;
}

/** One choice with an explanation. Put the choices in a view with the role "radiogroup". */
export function RadioCard({ icon: Icon, title, detail, selected, onPress, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, { backgroundColor: colors.card, borderColor: selected ? colors.thread : colors.border }]}
    >
      <ListRow
        title={title}
        detail={detail}
        leading={<Icon size={22} color={selected ? colors.accent : colors.textSecond} />}
        trailing={selected && <CircleCheck size={22} color={colors.accent} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
});
