import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const FADE_HEIGHT = 2 * spacing.xxl;

/** Darkens its parent, a bar at `edge` of the screen, and fades out over the picture beyond it. */
export function ViewerScrim({ edge }: { edge: "top" | "bottom" }): ReactNode {
  const { viewerGround } = useTheme().colors;
  const [dense, medium, faint, clear] = [
    `${viewerGround}E6`,
    `${viewerGround}A6`,
    `${viewerGround}38`,
    `${viewerGround}00`,
  ];
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, styles[edge]]}>
      <LinearGradient colors={[dense, medium]} style={styles.bar} />
      <LinearGradient colors={[medium, faint, clear]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: "none" },
  top: { bottom: -FADE_HEIGHT },
  bottom: { top: -FADE_HEIGHT, transform: [{ scaleY: -1 }] },
  bar: { flex: 1 },
  fade: { height: FADE_HEIGHT },
});
