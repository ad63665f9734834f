import { countCharacters, MAX_CHARACTERS, type Memory } from "@moonthread/core/base";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import X from "lucide-react-native/icons/x";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { ComposerInput } from "@/components/ui/ComposerInput";
import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";
import { useCommentDraft } from "@/hooks/square/useCommentDraft";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const COUNTER_THRESHOLD = 0.8 * MAX_CHARACTERS.comment;

interface Props {
  memory: Memory;
  inputRef: Ref<TextInput>;
  onSend(clientId: string): void;
}

export function CommentComposer({ memory, inputRef, onSend }: Props): ReactNode {
  const { colors } = useTheme();
  const draft = useCommentDraft(memory);
  const characterCount = countCharacters(draft.text.trim());

  function handleSubmit(): void {
    if (draft.canSend) onSend(draft.sendComment());
  }

  return (
    <View style={[styles.container, { borderTopColor: colors.border }]}>
      {draft.replyTo && (
        <View style={styles.hintRow}>
          <Typography variant="small" color="textSecond" numberOfLines={1} style={styles.hint}>
            Replying to <Typography variant="smallStrong">{draft.replyTo.nickname}</Typography>
          </Typography>
          <IconButton icon={X} label="Cancel reply" onPress={draft.cancelReply} />
        </View>
      )}
      <View style={styles.inputRow}>
        <ComposerInput
          ref={inputRef}
          label="Add a comment"
          value={draft.text}
          onChangeText={draft.setText}
          onSubmit={handleSubmit}
        />
        <IconButton icon={ArrowUp} label="Send comment" filled disabled={!draft.canSend} onPress={handleSubmit} />
      </View>
      {(characterCount >= COUNTER_THRESHOLD || draft.errorMessage !== undefined) && (
        <View style={[styles.hintRow, styles.counterRow]}>
          <Typography role="alert" variant="caption" color="accent" style={styles.hint}>
            {draft.errorMessage}
          </Typography>
          <Typography variant="caption" color="textSecond">
            {characterCount} / {MAX_CHARACTERS.comment}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderTopWidth: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  hintRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.lg },
  counterRow: { paddingTop: spacing.xs },
  hint: { flex: 1 },
});
