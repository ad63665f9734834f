import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { getMediaKey } from "@/services/media/LocalFile";

import { KeyboardZoom } from "./KeyboardZoom";
import { useActiveIndex } from "./useActiveIndex";
import { useWindowKeys } from "./useWindowKeys";
import { ViewerGallery } from "./ViewerGallery";
import { ViewerPage } from "./ViewerPage";
import type { ViewerProps } from "./ViewerProps";

export function Viewer({ items, initialIndex, onClose, ...props }: ViewerProps & { initialIndex: number }): ReactNode {
  const [index, setIndex] = useActiveIndex(items, initialIndex);
  const [showsControls, setShowsControls] = useState(true);
  const toggleControls = useCallback(() => setShowsControls((isShown) => !isShown), []);
  useWindowKeys({ ArrowLeft: () => setIndex(index - 1), ArrowRight: () => setIndex(index + 1) });

  const reportIndex = useEffectEvent((shownIndex: number) => props.onIndexChange?.(shownIndex));
  useEffect(() => {
    reportIndex(index);
  }, [index]);

  const media = items[index];
  if (!media) return null;
  // An Android modal is outside the app's gesture root, and a browser has none.
  return (
    <GestureHandlerRootView>
      <ViewerPage
        media={media}
        index={index}
        itemCount={items.length}
        caption={props.getCaption?.(index) ?? {}}
        actions={props.actions?.(index) ?? []}
        showsControls={showsControls}
        onIndexChange={setIndex}
        onClose={onClose}
      >
        <StatusBar style="light" hidden={!showsControls} />
        <ViewerGallery items={items} index={index} onIndexChange={setIndex} onTap={toggleControls} onClose={onClose} />
        {media.kind === "image" && <KeyboardZoom key={getMediaKey(media)} media={media} />}
      </ViewerPage>
    </GestureHandlerRootView>
  );
}
