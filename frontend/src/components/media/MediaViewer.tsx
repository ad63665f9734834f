import { lazy, Suspense, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { Overlay } from "@/components/ui/Overlay";
import { darkTheme, ThemeContext } from "@/theme/useTheme";

import type { ViewerProps } from "./viewer/ViewerProps";

const Viewer = lazy(async () => ({ default: (await import("./viewer/Viewer")).Viewer }));

/** The full-screen viewer, which is dark in both themes. `index` is the item to open; null closes it. */
export function MediaViewer({ index, ...props }: ViewerProps & { index: number | null }): ReactNode {
  const isOpen = index !== null && props.items.length > 0;
  return (
    <ThemeContext value={darkTheme}>
      <Overlay visible={isOpen} label="Viewer" onClose={props.onClose}>
        {/* An Android modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.ground}>
          <Suspense fallback={<ThreadLoader style={styles.loader} />}>
            {isOpen && <Viewer {...props} initialIndex={index} />}
          </Suspense>
        </GestureHandlerRootView>
      </Overlay>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: darkTheme.colors.viewerGround },
  loader: { margin: "auto" },
});
