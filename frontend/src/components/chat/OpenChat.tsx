import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import type { ReactNode } from "react";

import { DropOverlay } from "@/components/media/DropOverlay";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAttachmentPicker } from "@/hooks/chat/useAttachmentPicker";
import { useIsChatOnScreen } from "@/hooks/chat/useIsChatOnScreen";
import { useLiveHistory } from "@/hooks/chat/useLiveHistory";
import { useMessageAnnouncements } from "@/hooks/chat/useMessageAnnouncements";
import { useReadTracking } from "@/hooks/chat/useReadTracking";
import { useRouteTarget } from "@/hooks/chat/useRouteTarget";
import { useThreadNavigation } from "@/hooks/chat/useThreadNavigation";
import { useUnreadBoundary } from "@/hooks/chat/useUnreadBoundary";
import { useUnreadScroll } from "@/hooks/chat/useUnreadScroll";
import { useAccount } from "@/hooks/useAccount";
import { useCouple } from "@/hooks/useCouple";
import { countUnreadMessages, type ChatState } from "@/services/chat/chatState";
import { sendText } from "@/services/chat/sendMessage";

import { ChatHeader } from "./ChatHeader";
import { ChatComposer } from "./composer/ChatComposer";
import { ComposerDock } from "./composer/ComposerDock";
import { JumpToLatestButton } from "./thread/JumpToLatestButton";
import { MessageThread } from "./thread/MessageThread";

export function OpenChat({ state }: { state: ChatState }): ReactNode {
  const account = useAccount();
  // The couple's copy of the partner follows profile changes at once.
  const partner = useCouple()?.partner ?? state.chat.partner;
  const isOnScreen = useIsChatOnScreen();
  const history = useLiveHistory(state);
  const navigation = useThreadNavigation(history);
  const { unreadAfterSeq, clearBoundary } = useUnreadBoundary(state, isOnScreen);
  const trackVisibleSeq = useReadTracking(history, isOnScreen);
  const { isDragging, pickAttachments } = useAttachmentPicker();
  useUnreadScroll(navigation.listRef, unreadAfterSeq, isOnScreen);
  useMessageAnnouncements(partner.nickname, isOnScreen);
  useRouteTarget(navigation.loadTarget);

  const showLatest = (): void => navigation.showLatest(state.recent);

  function handleSent(): void {
    clearBoundary();
    showLatest();
  }

  return (
    <Screen isTab header={<ChatHeader partner={partner} />}>
      <MessageThread
        chat={state.chat}
        navigation={navigation}
        unreadAfterSeq={unreadAfterSeq}
        onVisibleSeqChange={trackVisibleSeq}
        empty={
          <ScrollBody>
            <EmptyState
              icon={MessageCircleHeart}
              title="Your thread starts here"
              message={`Words, photos, videos and voice messages, for you and ${partner.nickname}.`}
              action={{ label: "Wave hello", onPress: () => sendText(account, "👋") }}
            />
          </ScrollBody>
        }
      />
      <ComposerDock>
        {!navigation.isAtLatest && <JumpToLatestButton unreadCount={countUnreadMessages(state)} onPress={showLatest} />}
        <ChatComposer partner={partner} onAttach={() => void pickAttachments()} onSent={handleSent} />
      </ComposerDock>
      <DropOverlay visible={isDragging} />
    </Screen>
  );
}
