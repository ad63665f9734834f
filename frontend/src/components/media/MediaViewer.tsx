import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { Overlay } from "@/components/ui/Overlay";
import { showToast } from "@/services/toasts";
import { darkTheme, ThemeContext } from "@/theme/useTheme";

import type { ViewerProps } from "./viewer/ViewerProps";

/** The full-screen viewer, which is dark in both themes. `index` is the item to open; null closes it. */
export function MediaViewer({ index, ...props }: ViewerProps & { index: number | null }): ReactNode {
  const isOpen = index !== null && props.items.length > 0;
  const [viewerModule, setViewerModule] = useState<typeof import("./viewer/Viewer")>();
  const handleLoadFailure = useEffectEvent(() => {
    props.onClose();
    showToast("The viewer didn't load. Check your connection and try again.", { tone: "error" });
  });

  // `React.lazy` would crash the screen when a browser is offline, and never try again.
  useEffect(() => {
    if (isOpen) import("./viewer/Viewer").then(setViewerModule, () => handleLoadFailure());
  }, [isOpen]);

  return (
    <ThemeContext value={darkTheme}>
      <Overlay visible={isOpen} label="Viewer" onClose={props.onClose}>
        <View style={styles.ground}>
          {!viewerModule && <ThreadLoader style={styles.loader} />}
          {viewerModule && isOpen && <viewerModule.Viewer {...props} initialIndex={index} />}
        </View>
      </Overlay>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: darkTheme.colors.viewerGround },
  loader: { margin: "auto" },
});
