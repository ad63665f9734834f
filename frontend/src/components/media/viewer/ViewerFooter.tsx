import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Typography } from "@/components/ui/Typography";
import { layout, spacing } from "@/theme/tokens";

import { MediaActionBar, type MediaAction } from "../MediaActionBar";
import { VIEWER_BAR_COLOR } from "./viewerBarColor";

interface Props {
  text?: string | null;
  actions: MediaAction[];
  /** A video's controls. */
  children?: ReactNode;
}

export function ViewerFooter({ text, actions, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: insets.bottom, backgroundColor: VIEWER_BAR_COLOR }}>
      <View style={styles.column}>
        {text ? (
          <Typography color="onButton" centered numberOfLines={3} style={styles.text}>
            {text}
          </Typography>
        ) : null}
        {children}
        <MediaActionBar actions={actions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: layout.maxColumnWidth, alignSelf: "center", paddingHorizontal: spacing.sm },
  text: { margin: spacing.md, marginBottom: spacing.xs },
});
