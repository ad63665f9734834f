import { trimText } from "@moonthread/core/base";
import { getValidationMessage, questionSchema } from "@moonthread/core/contract";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ComposerInput } from "@/components/ui/ComposerInput";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import type { ConversationView } from "@/hooks/assistant/useConversation";
import { useDraft } from "@/hooks/useDraft";
import { QUESTION_DRAFT_KEY } from "@/services/assistant/askQuestion";
import { spacing } from "@/theme/tokens";

interface Props {
  phase: ConversationView["phase"];
  /** Returns whether `text` was sent. */
  onSubmit(text: string): boolean;
  onStop(): void;
}

export function QuestionComposer({ phase, onSubmit, onStop }: Props): ReactNode {
  const [draft, setText] = useDraft<string>(QUESTION_DRAFT_KEY);
  const text = draft?.value ?? "";
  const isBlank = trimText(text) === "";
  const error = isBlank ? undefined : getValidationMessage(questionSchema, text);

  function submitText(): void {
    if (onSubmit(text)) setText(undefined);
  }

  return (
    <View style={styles.composer}>
      <Field error={error}>
        <View style={styles.row}>
          <ComposerInput label="Ask anything" value={text} onChangeText={setText} onSubmit={submitText} />
          {phase === "replying" ? (
            <IconButton icon={Square} label="Stop" filled onPress={onStop} />
          ) : (
            <IconButton
              icon={ArrowUp}
              label="Send"
              filled
              disabled={phase !== "idle" || isBlank || error !== undefined}
              onPress={submitText}
            />
          )}
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
});
