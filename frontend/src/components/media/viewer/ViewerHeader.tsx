import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";
import { MAX_LABEL_SCALE, spacing } from "@/theme/tokens";
import { formatNumber } from "@/utils/format";

import { VIEWER_BAR_COLOR } from "./viewerBarColor";
import type { ViewerCaption } from "./ViewerProps";

/** A phone's screen reader takes the swipes, so the counter offers the same moves. */
const COUNTER_ACTIONS = [
  { name: "previous", label: "Previous" },
  { name: "next", label: "Next" },
];

interface Props {
  caption: ViewerCaption;
  index: number;
  itemCount: number;
  onIndexChange(index: number): void;
  onClose(): void;
}

export function ViewerHeader({ caption, index, itemCount, onIndexChange, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const position = caption.position ?? { index, itemCount };
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon={X} label="Close" color="onButton" onPress={onClose} />
      <View style={styles.titles}>
        {caption.title ? (
          <Typography variant="bodyStrong" color="onButton" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {caption.title}
          </Typography>
        ) : null}
        {caption.subtitle ? (
          <Typography variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {caption.subtitle}
          </Typography>
        ) : null}
      </View>
      {itemCount > 1 && (
        <Typography
          variant="smallStrong"
          color="onButton"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          aria-live="polite"
          accessibilityActions={COUNTER_ACTIONS}
          onAccessibilityAction={(event) =>
            onIndexChange(event.nativeEvent.actionName === "next" ? index + 1 : index - 1)
          }
        >
          {`${formatNumber(position.index + 1)} of ${formatNumber(position.itemCount)}`}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.page,
    backgroundColor: VIEWER_BAR_COLOR,
  },
  titles: { flex: 1 },
});
