import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useAccount } from "@/hooks/useAccount";
import { describeUploadFailure, hasLostAccess, type AlbumUpload } from "@/services/albums/operations";
import { cancelUploads, canRetryUpload, redirectUploads, retryUploads } from "@/services/albums/uploads";
import { showErrorToast } from "@/services/toasts";
import { spacing } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

import { StatusCard } from "./StatusCard";

export function FailedUploadsCard({ uploads }: { uploads: AlbumUpload[] }): ReactNode {
  const account = useAccount();
  const isStorageFull = uploads.some((upload) => upload.error?.code === "storage_full");
  const refusedUploads = uploads.filter(hasLostAccess);
  const retryableUploads = uploads.filter(canRetryUpload);
  const summary = `${formatCount(uploads.length, "file wasn't", "files weren't")} added`;
  const reasons = [...new Set(uploads.map(describeUploadFailure))].join(" ");

  return (
    <StatusCard
      icon={CircleAlert}
      title={isStorageFull ? "Storage full" : summary}
      detail={isStorageFull ? `${summary}. Items in recycle bins take up space too.` : reasons}
      trailing={
        <IconButton icon={X} label="Remove failed uploads" onPress={() => void cancelUploads(account, uploads)} />
      }
    >
      {retryableUploads.length > 0 && (
        <View style={styles.actions}>
          {isStorageFull && <Button compact label="Free up space" onPress={() => router.push("/me/storage")} />}
          {refusedUploads.length > 0 && (
            <Button
              compact
              label="Add to another album"
              onPress={() => void redirectUploads(account, refusedUploads).catch(showErrorToast)}
            />
          )}
          <Button
            compact
            variant="outlined"
            label={retryableUploads.length > 1 ? "Retry all" : "Retry"}
            onPress={() => retryUploads(account, retryableUploads)}
          />
        </View>
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
