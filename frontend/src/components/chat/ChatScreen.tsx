import type { ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useChatState } from "@/hooks/chat/useChatState";
import { useMe } from "@/hooks/useMe";

import { ChatFallback } from "./ChatFallback";
import { OpenChat } from "./OpenChat";
import { UnpairedChat } from "./UnpairedChat";

export function ChatScreen(): ReactNode {
  const isPaired = useMe().coupleId !== null;
  const state = useChatState();
  if (state) return <OpenChat key={state.chat.coupleId} state={state} />;
  return (
    <Screen isTab header={<ScreenHeader title="Chat" leading="none" />}>
      {isPaired ? <ChatFallback /> : <UnpairedChat />}
    </Screen>
  );
}
