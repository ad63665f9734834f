import type { Memory } from "@moonthread/core/base";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";

import { AUDIENCES } from "@/components/audience/audiences";
import { FailedWriteNotice } from "@/components/ui/FailedWriteNotice";
import { NoticeBox } from "@/components/ui/NoticeBox";
import type { PendingWrites } from "@/hooks/memories/usePendingWrites";
import { useAccount } from "@/hooks/useAccount";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { UploadStatus } from "./UploadStatus";

/** A write on a good connection is confirmed sooner than this, and then no notice flashes. */
const NOTICE_DELAY_MS = 400;

/** The audience label always shows what the server holds; these notices show what is still waiting. */
export function PendingWriteNotices({
  memory,
  edit,
  visibilityChange,
  deletion,
}: PendingWrites & { memory: Memory }): ReactNode {
  const { outbox } = useAccount();
  const entry = deletion ?? visibilityChange;
  const isDelayed = useDebouncedValue((entry ?? edit) !== undefined, NOTICE_DELAY_MS);
  if (!isDelayed) return null;

  const nextVisibility = edit?.payload.changes.visibility ?? visibilityChange?.payload.visibility ?? memory.visibility;
  const isWaiting = entry?.status !== "failed" && (deletion !== undefined || nextVisibility !== memory.visibility);
  const outcome = deletion ? "is deleted" : `changes to “${AUDIENCES[nextVisibility].label}”`;
  return (
    <>
      {isWaiting && (
        <NoticeBox
          icon={Clock}
          title="Not in effect yet"
          message={`This ${outcome} once your change is sent. Until then it stays “${AUDIENCES[memory.visibility].label}”.`}
        />
      )}
      {entry?.status === "failed" && (
        <FailedWriteNotice
          entry={entry}
          title={deletion ? "This wasn't deleted" : "The audience didn't change"}
          removeLabel="Leave as it is"
          onRemove={() => outbox.removeEntry(entry.clientId)}
        />
      )}
      {edit && <UploadStatus entry={edit} />}
    </>
  );
}
