import type { ExportSummary } from "@moonthread/core/base";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { FramedCard } from "@/components/ui/FramedCard";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Typography } from "@/components/ui/Typography";
import { useExport } from "@/hooks/export/useExport";
import { exportTransfer } from "@/services/export/exportTransfer";
import { showErrorToast } from "@/services/toasts";
import { spacing } from "@/theme/tokens";
import { formatBytes, formatCount } from "@/utils/format";
import { navigateBack } from "@/utils/navigation";

/** The total is an estimate, so the bar is never full before the end. */
const MAX_RUNNING_FRACTION = 0.99;

/** The export's button, then its progress, then its result. */
export function ExportAction({ chatId, summary }: { chatId?: string; summary: ExportSummary }): ReactNode {
  const { estimatedBytes, fileCount } = summary;
  const { state, startExport, cancelExport } = useExport(chatId, estimatedBytes);
  const { isManagedByBrowser, shareArchive } = exportTransfer;

  if (state.status === "running") {
    return (
      <Card>
        <Typography variant="bodyStrong">{`${formatBytes(state.receivedBytes)} of about ${formatBytes(estimatedBytes)}`}</Typography>
        <ProgressBar label="Export" fraction={Math.min(MAX_RUNNING_FRACTION, state.receivedBytes / estimatedBytes)} />
        <Typography variant="small" color="textSecond">
          {isManagedByBrowser
            ? "Your browser is saving it to your downloads, and goes on if you leave."
            : "Stay on this screen until it's done. Then choose where to keep it."}
        </Typography>
        <Button label={isManagedByBrowser ? "Hide progress" : "Cancel"} variant="outlined" onPress={cancelExport} />
      </Card>
    );
  }

  if (state.status === "finished") {
    return (
      <FramedCard plain style={styles.card}>
        <Typography role="status" variant="heading">
          Your export is ready
        </Typography>
        <Typography color="textSecond">
          {isManagedByBrowser ? `Find ${state.fileName} in your downloads.` : "Save it outside Moonthread."} Unzip it,
          then open <Typography variant="bodyStrong">index.html</Typography>.
        </Typography>
        {shareArchive && (
          <Button
            label="Save or share"
            icon={Share}
            onPress={() => shareArchive(state.fileName).catch(showErrorToast)}
          />
        )}
        <Button label="Done" variant="outlined" onPress={navigateBack} />
      </FramedCard>
    );
  }

  return (
    <Field error={state.errorMessage}>
      <Button label="Download export" icon={Download} onPress={startExport} />
      <Typography variant="small" color="textSecond" centered>
        {`About ${formatBytes(estimatedBytes)}${fileCount > 0 ? `, with ${formatCount(fileCount, "file")}` : ""}`}
      </Typography>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
