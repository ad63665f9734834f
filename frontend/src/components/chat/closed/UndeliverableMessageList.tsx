import type { ReactNode } from "react";
import { useSelector } from "react-redux";

import { ListGroup } from "@/components/ui/ListGroup";
import { useAccount } from "@/hooks/useAccount";
import { useOutboxEntries } from "@/hooks/useOutboxEntries";
import { writeDraft } from "@/services/account/drafts";
import { listChatDrafts } from "@/services/chat/draft";
import { confirmDeleteEntry, confirmDeleteUnsent } from "@/services/chat/messageActions";
import { sendMessageOperation } from "@/services/chat/sendMessage";
import type { RootState } from "@/store/store";

import { UndeliverableMessageRow } from "./UndeliverableMessageRow";

/** The messages that were still in the outbox or the composer when the couple ended. */
export function UndeliverableMessageList(): ReactNode {
  const account = useAccount();
  const entries = useOutboxEntries(sendMessageOperation);
  const drafts = listChatDrafts(useSelector((state: RootState) => state.drafts));
  if (entries.length === 0 && drafts.length === 0) return null;

  async function deleteDraft(key: string): Promise<void> {
    if (await confirmDeleteUnsent()) writeDraft(account, key, undefined);
  }

  return (
    <ListGroup title="Failed to send" footnote="The chat closed before these could be sent.">
      {entries.map(({ clientId, payload: { kind, text } }) => (
        <UndeliverableMessageRow
          key={clientId}
          kind={kind}
          text={text}
          onDelete={() => void confirmDeleteEntry(account, clientId)}
        />
      ))}
      {drafts.map(({ key, kind, text }) => (
        <UndeliverableMessageRow key={key} kind={kind} text={text} onDelete={() => void deleteDraft(key)} />
      ))}
    </ListGroup>
  );
}
