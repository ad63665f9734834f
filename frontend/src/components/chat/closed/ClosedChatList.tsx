import { router } from "expo-router";
import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useClosedChats } from "@/hooks/chat/useClosedChats";
import { formatDaysLeft } from "@/services/chat/chatFormat";

/** Draws nothing when the user has no closed chat. */
export function ClosedChatList(): ReactNode {
  const chats = useClosedChats();
  if (chats.length === 0) return null;
  return (
    <ListGroup title="Closed chats">
      {chats.map((chat) => (
        <ListRow
          key={chat.id}
          leading={<Avatar user={chat.partner} />}
          title={`Chat with ${chat.partner.nickname}`}
          detail={`Read-only · ${formatDaysLeft(chat.daysLeft)}`}
          onPress={() => router.push(`/chat/closed/${chat.id}`)}
        />
      ))}
    </ListGroup>
  );
}
