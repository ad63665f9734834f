import { router } from "expo-router";
import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";

import { ClosedChatList } from "./closed/ClosedChatList";
import { UndeliverableMessageList } from "./closed/UndeliverableMessageList";

export function UnpairedChat(): ReactNode {
  return (
    <ScrollBody>
      <EmptyState
        icon={MessageCircleHeart}
        title="Pair with your partner to chat"
        message="One thread for the two of you, as soon as one of you enters the other's code."
        action={{ label: "Pair now", onPress: () => router.push("/pair") }}
      />
      <UndeliverableMessageList />
      <ClosedChatList />
    </ScrollBody>
  );
}
