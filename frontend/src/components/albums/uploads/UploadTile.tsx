import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash2 from "lucide-react-native/icons/trash-2";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MediaTile } from "@/components/media/MediaTile";
import { UploadOverlay } from "@/components/media/UploadOverlay";
import { AccentFill } from "@/components/ui/AccentFill";
import { Touchable } from "@/components/ui/motion/Touchable";
import { useAccount } from "@/hooks/useAccount";
import { describeUploadFailure, type AlbumUpload } from "@/services/albums/operations";
import { canRetryUpload } from "@/services/albums/uploads";
import { chooseOption } from "@/services/dialogs";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export const UploadTile = memo(function UploadTile({ upload }: { upload: AlbumUpload }): ReactNode {
  const { colors } = useTheme();
  const { outbox } = useAccount();
  const { clientId, files, status } = upload;
  const reason = describeUploadFailure(upload);
  const canRetry = canRetryUpload(upload);
  const FailureIcon = canRetry ? RotateCw : CircleAlert;

  async function openFailureMenu(): Promise<void> {
    const choice = await chooseOption(reason, [
      canRetry && { value: "retry", title: "Retry", icon: RotateCw },
      { value: "delete", title: "Delete", icon: Trash2, destructive: true },
    ]);
    if (choice === "retry") outbox.retryEntry(clientId);
    if (choice === "delete") outbox.removeEntry(clientId);
  }

  return (
    <View style={styles.tile}>
      {files[0] && <MediaTile compact media={files[0]} showsVideoBadge={false} style={StyleSheet.absoluteFill} />}
      {status === "sending" ? (
        <UploadOverlay compact files={files} onCancel={() => outbox.removeEntry(clientId)} />
      ) : (
        <Touchable
          aria-label={`Upload failed: ${reason}`}
          feedback="fade"
          onPress={() => void openFailureMenu()}
          style={[styles.failure, { borderColor: colors.thread }]}
        >
          <AccentFill style={styles.failureMark}>
            <FailureIcon size={20} color={colors.onButton} />
          </AccentFill>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radius.small, overflow: "hidden" },
  failureMark: { padding: spacing.md, borderRadius: radius.pill },
  failure: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderRadius: radius.small,
    alignItems: "center",
    justifyContent: "center",
  },
});
