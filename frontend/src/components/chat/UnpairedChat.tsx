import { router } from "expo-router";
import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useClosedChats } from "@/hooks/chat/useClosedChats";

import { ClosedChatList } from "./closed/ClosedChatList";
import { UndeliverableMessageList } from "./closed/UndeliverableMessageList";

export function UnpairedChat(): ReactNode {
  const [closedChat] = useClosedChats();
  const message = closedChat
    ? `You and ${closedChat.partner.nickname} are no longer paired. You can read and export your chat until it is deleted.`
    : "One thread for the two of you, as soon as you're paired.";
  return (
    <ScrollBody>
      <ClosedChatList />
      <UndeliverableMessageList />
      <EmptyState
        icon={MessageCircleHeart}
        title="Pair with your partner to chat"
        message={message}
        action={{ label: "Pair now", variant: closedChat && "outlined", onPress: () => router.push("/pair") }}
      />
    </ScrollBody>
  );
}
