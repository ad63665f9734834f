import CloudUpload from "lucide-react-native/icons/cloud-upload";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { AlbumUploads } from "@/hooks/albums/useAlbumUploads";
import { useUploadProgress } from "@/hooks/media/useUploadProgress";
import { useAccount } from "@/hooks/useAccount";
import { useIsOffline } from "@/hooks/useIsOffline";
import { cancelUploads } from "@/services/albums/uploads";
import { formatBytes, formatCount, formatNumber } from "@/utils/format";

import { StatusCard } from "./StatusCard";

function sumSizes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

export function UploadProgressCard({ sending, finished }: Omit<AlbumUploads, "failed">): ReactNode {
  const account = useAccount();
  const isOffline = useIsOffline();
  const files = sending.flatMap((upload) => upload.files);
  const finishedBytes = sumSizes(finished.map((item) => item.media));
  const totalBytes = finishedBytes + sumSizes(files);
  const fraction = (finishedBytes + useUploadProgress(files) * sumSizes(files)) / totalBytes;
  const position = `${formatNumber(finished.length + 1)} of ${formatNumber(finished.length + sending.length)}`;

  return (
    <StatusCard
      icon={CloudUpload}
      title={isOffline ? `${formatCount(sending.length, "upload")} waiting` : `Uploading ${position}`}
      detail={
        isOffline
          ? "Uploading continues when you're back online."
          : `${Math.floor(fraction * 100)}% of ${formatBytes(totalBytes)}`
      }
      trailing={<IconButton icon={X} label="Cancel all uploads" onPress={() => void cancelUploads(account, sending)} />}
    >
      <ProgressBar label="All uploads" fraction={fraction} />
    </StatusCard>
  );
}
