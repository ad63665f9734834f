import { PAGE_SIZE, type FeedUpdates } from "@moonthread/core/base";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AccentFill } from "@/components/ui/AccentFill";
import { Entrance } from "@/components/ui/motion/Entrance";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { layout, radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { formatCount } from "@/utils/format";

import { PersonAvatar } from "./PersonAvatar";

export function NewMemoriesPill({ updates, onPress }: { updates: FeedUpdates; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  const { memoryCount, authors } = updates;
  const label =
    memoryCount < PAGE_SIZE ? formatCount(memoryCount, "new memory", "new memories") : `${PAGE_SIZE}+ new memories`;
  return (
    <Entrance style={styles.container}>
      <Touchable onPress={() => onPress()} style={[styles.target, { boxShadow: colors.floatingShadow }]}>
        <AccentFill style={styles.pill}>
          <View style={styles.avatars}>
            {authors.map((author) => (
              <View key={author.id} style={[styles.avatarRing, { borderColor: colors.onButton }]}>
                <PersonAvatar user={author} size={26} />
              </View>
            ))}
          </View>
          <Typography variant="smallStrong" color="onButton" style={styles.label}>
            {label}
          </Typography>
          <ArrowUp size={16} color={colors.onButton} />
        </AccentFill>
      </Touchable>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", top: spacing.md, alignSelf: "center", maxWidth: "90%" },
  target: { borderRadius: radius.pill },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: layout.minTargetSize,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  avatars: { flexDirection: "row" },
  avatarRing: { marginLeft: -spacing.sm, borderWidth: 1.5, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
