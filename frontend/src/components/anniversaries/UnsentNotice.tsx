import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { FailedWriteNotice } from "@/components/ui/FailedWriteNotice";
import { NoticeBox } from "@/components/ui/NoticeBox";
import { useAccount } from "@/hooks/useAccount";
import { useDraft } from "@/hooks/useDraft";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getDraftKey, type AnniversaryDraft } from "@/services/anniversaries/anniversaryDrafts";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";

/** Says so when the server does not have what the screen shows: a failed write, a waiting one or a stale edit. */
export function UnsentNotice({
  anniversary: { id, clientId, unsentEntries },
}: {
  anniversary: LocalAnniversary;
}): ReactNode {
  const { outbox } = useAccount();
  const isOffline = useIsOffline();
  const [draft] = useDraft<AnniversaryDraft>(getDraftKey(clientId));

  const failedEntry = unsentEntries.find((entry) => entry.status === "failed");
  if (failedEntry) {
    const isCreate = failedEntry.payload.action === "create";
    return (
      <FailedWriteNotice
        entry={failedEntry}
        title={isCreate ? "This wasn't saved" : "Your edit wasn't saved"}
        removeLabel={isCreate ? "Delete" : "Delete edit"}
        onRemove={() => outbox.removeEntry(failedEntry.clientId)}
      />
    );
  }
  const waitingEntries = unsentEntries.filter((entry) => isOffline || entry.attemptCount > 0);
  if (waitingEntries.some(({ payload }) => payload.action === "update" && payload.changes.visibility === "private")) {
    return (
      <NoticeBox icon={Clock} title="Not in effect yet" message="This changes to “Only me” once you're connected." />
    );
  }
  if (waitingEntries.length > 0) return <NoticeBox icon={Clock} title="Sending once you're connected" />;
  if (!draft?.value.isStale) return null;
  return (
    <NoticeBox icon={CircleAlert} title="Your edit is kept as a draft" message="This changed on another device first.">
      <Button label="Review" compact onPress={() => router.push(`/anniversaries/editor?id=${id}`)} />
    </NoticeBox>
  );
}
