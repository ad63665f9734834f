import type { AssistantMode } from "@moonthread/core/base";
import { router, useLocalSearchParams } from "expo-router";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { KeyboardAvoidingView } from "@/components/ui/keyboard";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAssistantStatus } from "@/hooks/assistant/useAssistantStatus";
import { useConversation } from "@/hooks/assistant/useConversation";
import { useQuestionForm } from "@/hooks/assistant/useQuestionForm";
import { useAccount } from "@/hooks/useAccount";
import { createConversation, openConversation } from "@/services/assistant/assistantState";
import { spacing } from "@/theme/tokens";

import { AttachedAnniversary } from "./AttachedAnniversary";
import { ConversationIntro } from "./ConversationIntro";
import { ConversationThread } from "./ConversationThread";
import { ModeChips } from "./ModeChips";
import { QuestionComposer } from "./QuestionComposer";
import { ReplyFailure } from "./ReplyFailure";
import { StatusLine } from "./StatusLine";

export function AssistantScreen(): ReactNode {
  const account = useAccount();
  const { anniversaryId } = useLocalSearchParams<{ anniversaryId?: string }>();
  const status = useAssistantStatus();
  const view = useConversation();
  const form = useQuestionForm(view);
  const { conversation } = view;
  const isNew = !conversation.isStored && view.messages.length === 0;

  useLayoutEffect(() => {
    if (anniversaryId) openConversation(account, createConversation("advice", anniversaryId));
  }, [account, anniversaryId]);

  function startConversation(mode: AssistantMode): void {
    openConversation(account, createConversation(mode));
  }

  const header = (
    <ScreenHeader
      title="Assistant"
      subtitle={!isNew && conversation.roleName ? `Playing: ${conversation.roleName}` : undefined}
    >
      {!isNew && (
        <IconButton icon={SquarePen} label="New conversation" onPress={() => startConversation(conversation.mode)} />
      )}
      <IconButton icon={RotateCcwClock} label="History" onPress={() => router.push("/assistant/history")} />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {conversation.anniversaryId && (
        <AttachedAnniversary
          anniversaryId={conversation.anniversaryId}
          onRemove={isNew ? () => startConversation("advice") : undefined}
        />
      )}
      {!isNew && <ModeChips mode={conversation.mode} onChange={startConversation} />}
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.body}>
        {isNew ? (
          <ConversationIntro
            conversation={conversation}
            roleError={form.roleError}
            onModeChange={startConversation}
            onAsk={form.submitQuestion}
          />
        ) : (
          <ConversationThread key={conversation.id} view={view} onRetry={form.retryLastQuestion} />
        )}
        {isNew && view.errorMessage && (
          <View style={styles.failure}>
            <ReplyFailure view={view} onRetry={form.retryLastQuestion} />
          </View>
        )}
        <StatusLine status={status} />
        <QuestionComposer phase={view.phase} onSubmit={form.submitQuestion} onStop={form.stopReply} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  failure: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
});
