import { Fragment, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { MoonAndStars } from "@/components/brand/MoonAndStars";
import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useAutoScroll } from "@/hooks/assistant/useAutoScroll";
import type { ConversationView } from "@/hooks/assistant/useConversation";
import { spacing } from "@/theme/tokens";

import { HelpNoticeCard } from "./HelpNoticeCard";
import { QuestionBubble } from "./QuestionBubble";
import { ReplyCard } from "./ReplyCard";
import { ReplyFailure } from "./ReplyFailure";

interface Props {
  view: ConversationView;
  onRetry(): void;
}

export function ConversationThread({ view, onRetry }: Props): ReactNode {
  const { messages, phase, query } = view;
  const scrollProps = useAutoScroll(phase === "sending");
  const lastMessage = messages.at(-1);
  const isBusy = phase !== "idle";
  return (
    <ScrollView
      {...scrollProps}
      role="region"
      aria-label="Conversation"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {phase === "loading" && <QueryFallback query={query} />}
      {query.hasNextPage && (
        <Button
          label="Show earlier messages"
          variant="plain"
          compact
          disabled={isBusy}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {messages.map((message) => (
        <Fragment key={message.id}>
          {message.role === "user" ? (
            <QuestionBubble text={message.text} />
          ) : (
            <ReplyCard
              text={message.text}
              isStreaming={isBusy && message === lastMessage}
              onRetry={message === lastMessage ? onRetry : undefined}
            />
          )}
          {message.helpNotice && <HelpNoticeCard notice={message.helpNotice} />}
        </Fragment>
      ))}
      {isBusy && lastMessage?.role === "user" && (
        <Card role="status" aria-label="The assistant is thinking" style={styles.pendingReply}>
          <MoonAndStars size={32} />
          <ThreadLoader width={64} />
        </Card>
      )}
      <ReplyFailure view={view} onRetry={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  pendingReply: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start", paddingVertical: spacing.md },
});
