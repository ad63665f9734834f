import type { ReactNode } from "react";

import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import type { CommentPayload } from "@/services/square/operations";
import type { OutboxEntry } from "@/store/outboxSlice";

import { CommentAction } from "./CommentAction";
import { CommentBubble } from "./CommentBubble";

export function UnsentComment({ entry, isReply }: { entry: OutboxEntry<CommentPayload>; isReply: boolean }): ReactNode {
  const { outbox } = useAccount();
  const me = useMe();
  const { clientId, payload } = entry;
  const hasFailed = entry.status === "failed";
  return (
    <CommentBubble
      author={me}
      text={payload.text}
      isReply={isReply}
      isByMemoryAuthor={payload.memoryAuthorId === me.id}
    >
      <Typography variant="caption" color={hasFailed ? "accent" : "textQuiet"}>
        {hasFailed ? "Not posted" : "Sending…"}
      </Typography>
      {hasFailed && (
        <>
          <CommentAction label="Retry" accessibilityLabel="Retry comment" onPress={() => outbox.retryEntry(clientId)} />
          <CommentAction
            label="Delete"
            accessibilityLabel="Delete unsent comment"
            onPress={() => outbox.removeEntry(clientId)}
          />
        </>
      )}
    </CommentBubble>
  );
}
