import { truncateText, type UserSummary } from "@moonthread/core/base";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { ComposerInput } from "@/components/ui/ComposerInput";
import { IconButton } from "@/components/ui/IconButton";
import { Typography } from "@/components/ui/Typography";
import { VoiceRecorderButton } from "@/components/voice/VoiceRecorderButton";
import { VoiceRecordingBar } from "@/components/voice/VoiceRecordingBar";
import { useChatDraft } from "@/hooks/chat/useChatDraft";
import { useComposerText } from "@/hooks/chat/useComposerText";
import { useVoiceRecorder } from "@/hooks/media/useVoiceRecorder";
import { useAccount } from "@/hooks/useAccount";
import { useLayout } from "@/hooks/useLayout";
import { readChatDraft, updateChatDraft } from "@/services/chat/draft";
import { sendFiles } from "@/services/chat/sendMessage";
import type { LocalFile } from "@/services/media/LocalFile";
import { spacing } from "@/theme/tokens";

import { AttachmentSheet } from "./AttachmentSheet";
import { DraftContextBar } from "./DraftContextBar";

const MAX_PLACEHOLDER_NAME_CHARACTERS = 10;

interface Props {
  partner: UserSummary;
  onAttach(): void;
  onSent(): void;
}

export function ChatComposer({ partner, onAttach, onSent }: Props): ReactNode {
  const account = useAccount();
  const { isWide } = useLayout();
  const draft = useChatDraft();
  const { text, isBlank, errorMessage, changeText, submitText } = useComposerText(draft, onSent);
  const inputRef = useRef<TextInput>(null);

  function submitFiles(files: LocalFile[], caption?: string): void {
    sendFiles(account, files, caption, readChatDraft(account).replyTo);
    updateChatDraft(account, { replyTo: undefined });
    onSent();
  }
  const recorder = useVoiceRecorder((file) => submitFiles([file]));

  function submitAttachments(files: LocalFile[], caption: string): void {
    submitFiles(files, caption);
    updateChatDraft(account, { files: undefined, caption: undefined });
  }

  const targetMessageId = draft.edit?.messageId ?? draft.replyTo?.id;
  useEffect(() => {
    if (!targetMessageId) return undefined;
    // The message menu restores the previous focus as it closes, so this waits one frame.
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [targetMessageId]);

  function handleSendPress(): void {
    submitText();
    // In a browser the button takes the focus, which would close the keyboard.
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.composer, isWide && styles.withoutTabBar]}>
      <DraftContextBar draft={draft} partner={partner} />
      {errorMessage && (
        <Typography role="alert" variant="small" color="accent" centered>
          {errorMessage}
        </Typography>
      )}
      <View style={styles.row}>
        {recorder.isActive ? (
          <VoiceRecordingBar recorder={recorder} />
        ) : (
          <>
            <IconButton
              icon={ImagePlus}
              label="Add a photo or video"
              disabled={Boolean(draft.edit)}
              onPress={onAttach}
            />
            <ComposerInput
              ref={inputRef}
              label={`Message ${partner.nickname}`}
              placeholder={`Message ${truncateText(partner.nickname, MAX_PLACEHOLDER_NAME_CHARACTERS)}`}
              value={text}
              onChangeText={changeText}
              onSubmit={submitText}
            />
          </>
        )}
        {recorder.isActive || (isBlank && !draft.edit) ? (
          <VoiceRecorderButton recorder={recorder} />
        ) : (
          <IconButton
            filled
            icon={draft.edit ? Check : ArrowUp}
            label={draft.edit ? "Save edit" : "Send"}
            disabled={isBlank || errorMessage !== undefined}
            onPress={handleSendPress}
          />
        )}
      </View>
      <AttachmentSheet draft={draft} partner={partner} onSubmit={submitAttachments} />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingLeft: 6, paddingRight: spacing.md, paddingVertical: spacing.sm },
  withoutTabBar: { paddingBottom: spacing.lg },
  row: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
});
