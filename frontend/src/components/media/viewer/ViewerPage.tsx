import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { useAccount } from "@/hooks/useAccount";
import { isLocalFile, type DisplayMedia } from "@/services/media/LocalFile";
import { saveToDevice } from "@/services/media/saveToDevice";
import { layout, spacing } from "@/theme/tokens";

import type { MediaAction } from "../MediaActionBar";
import { useViewerPlayback, ViewerPlaybackContext } from "./useViewerPlayback";
import { VideoControls } from "./VideoControls";
import { ViewerArrow } from "./ViewerArrow";
import { ViewerFailure } from "./ViewerFailure";
import { ViewerFooter } from "./ViewerFooter";
import { ViewerHeader } from "./ViewerHeader";
import type { ViewerCaption } from "./ViewerProps";

interface Props {
  media: DisplayMedia;
  index: number;
  itemCount: number;
  caption: ViewerCaption;
  actions: MediaAction[];
  showsControls: boolean;
  onIndexChange(index: number): void;
  onClose(): void;
  /** The gallery. */
  children: ReactNode;
}

/** Loads the item on screen, and lays its controls over the gallery. */
export function ViewerPage({ media, index, itemCount, caption, actions, showsControls, ...props }: Props): ReactNode {
  const account = useAccount();
  const playback = useViewerPlayback(media);
  const { source, player, hasStarted } = playback;
  const saveMedia = isLocalFile(media) ? undefined : () => void saveToDevice(account, [media]);
  const saveActions = saveMedia ? [{ label: "Save to device", icon: Download, onPress: saveMedia }] : [];
  const showsArrows = showsControls && Platform.OS === "web";

  return (
    <ViewerPlaybackContext value={playback}>
      {props.children}
      <View style={[StyleSheet.absoluteFill, styles.controls]}>
        {showsControls && (
          <ViewerHeader
            caption={caption}
            index={index}
            itemCount={itemCount}
            onIndexChange={props.onIndexChange}
            onClose={props.onClose}
          />
        )}
        <View style={[styles.center, styles.controls]}>
          {source.failure && <ViewerFailure kind={media.kind} source={source} onSave={saveMedia} />}
          {media.kind === "video" && !hasStarted && !source.failure && <ThreadLoader />}
        </View>
        {showsArrows && index > 0 && (
          <ViewerArrow direction="previous" onPress={() => props.onIndexChange(index - 1)} />
        )}
        {showsArrows && index < itemCount - 1 && (
          <ViewerArrow direction="next" onPress={() => props.onIndexChange(index + 1)} />
        )}
        {/* Hidden instead of unmounted, so that the video's controls keep following the player. */}
        <View style={!showsControls && styles.hidden}>
          <ViewerFooter text={caption.text} actions={[...saveActions, ...actions]}>
            {player && hasStarted && <VideoControls player={player} />}
          </ViewerFooter>
        </View>
      </View>
    </ViewerPlaybackContext>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: "box-none" },
  center: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: layout.minTargetSize + spacing.md,
  },
  hidden: { display: "none" },
});
