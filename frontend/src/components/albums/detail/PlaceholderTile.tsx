import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Has the size of an `ItemTile`, and is shown while that item's page reloads. */
export function PlaceholderTile(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.tile, { backgroundColor: colors.input }]} />;
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radius.small },
});
