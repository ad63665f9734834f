import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

/** In a browser, inactive tabs stay in the document under the active one; `inert` keeps the Tab key out of them. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View {...Platform.select({ web: { inert: !isFocused } })} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
