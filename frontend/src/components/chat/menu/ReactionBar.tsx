import SmilePlus from "lucide-react-native/icons/smile-plus";
import { useState, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/motion/Touchable";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** One row of reactions, with the padding and the border. */
export const REACTION_BAR_HEIGHT = layout.minTargetSize + 2 * (spacing.xs + 1);

const COLUMN_COUNT = 6;
const EMOJIS = "❤️ 😂 😍 🥺 👍 😘 🥰 🤗 😮 😢 😭 😡 🙈 😏 🤔 😴 🙄 😋 🔥 🎉 🙏 👏 💪 👀 🌙 ✨ 🌹 💋 💯 👎".split(" ");
const FREQUENT_EMOJIS = EMOJIS.slice(0, COLUMN_COUNT - 1);

interface Props {
  selectedEmoji: string | undefined;
  /** Receives null when the user presses `selectedEmoji` again. */
  onSelect(emoji: string | null): void;
}

export function ReactionBar({ selectedEmoji, onSelect }: Props): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(selectedEmoji !== undefined && !FREQUENT_EMOJIS.includes(selectedEmoji));
  return (
    <Card style={styles.bar}>
      {(isExpanded ? EMOJIS : FREQUENT_EMOJIS).map((emoji) => {
        const isSelected = emoji === selectedEmoji;
        return (
          <Touchable
            key={emoji}
            aria-label={isSelected ? `Remove ${emoji}` : `React with ${emoji}`}
            onPress={() => onSelect(isSelected ? null : emoji)}
            style={[styles.option, isSelected && { backgroundColor: colors.accentWash, borderColor: colors.thread }]}
          >
            <Text allowFontScaling={false} style={[styles.emoji, { color: colors.textMain }]}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
      {!isExpanded && <IconButton icon={SmilePlus} label="More reactions" onPress={() => setIsExpanded(true)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 0,
    width: COLUMN_COUNT * layout.minTargetSize + spacing.lg,
    padding: spacing.xs,
    borderRadius: radius.sheet,
  },
  option: {
    width: layout.minTargetSize,
    height: layout.minTargetSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  emoji: { fontSize: 26, lineHeight: 34 },
});
