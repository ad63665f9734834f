import { trimText, type UserSummary } from "@moonthread/core/base";
import { getValidationMessage, messageTextSchema } from "@moonthread/core/contract";
import { useIsFocused } from "expo-router";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ComposerInput } from "@/components/ui/ComposerInput";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { useAccount } from "@/hooks/useAccount";
import { fillChatDraft, updateChatDraft, type ChatDraft } from "@/services/chat/draft";
import { confirmAction } from "@/services/dialogs";
import type { LocalFile } from "@/services/media/LocalFile";
import { spacing } from "@/theme/tokens";

import { AttachmentStrip } from "./AttachmentStrip";

const DISCARD_CONFIRMATION = {
  title: "Discard what you just took?",
  message: "It isn't in your photo library, and this is its only copy.",
  confirmLabel: "Discard",
  cancelLabel: "Keep it",
};

interface Props {
  draft: ChatDraft;
  partner: UserSummary;
  onSubmit(files: LocalFile[], caption: string): void;
}

/** The preview of picked files, with their caption. It is open while the draft has files. */
export function AttachmentSheet({ draft: { files = [], caption = "" }, partner, onSubmit }: Props): ReactNode {
  const account = useAccount();
  // An import can finish after the user has left the chat.
  const isScreenFocused = useIsFocused();
  const trimmedCaption = trimText(caption);
  const errorMessage = trimmedCaption === "" ? undefined : getValidationMessage(messageTextSchema, trimmedCaption);

  async function discardFiles(): Promise<void> {
    if (files.some((file) => file.isFromCamera) && !(await confirmAction(DISCARD_CONFIRMATION))) return;
    updateChatDraft(account, { files: undefined, caption: undefined });
    if (trimmedCaption !== "") fillChatDraft(account, trimmedCaption);
  }

  function removeFile(removedFile: LocalFile): void {
    updateChatDraft(account, { files: files.filter((file) => file !== removedFile) });
  }

  function submitFiles(): void {
    if (!errorMessage) onSubmit(files, trimmedCaption);
  }

  return (
    <Sheet
      title={`Send to ${partner.nickname}`}
      visible={isScreenFocused && files.length > 0}
      onClose={() => void discardFiles()}
    >
      <AttachmentStrip files={files} onRemove={removeFile} />
      <Field error={errorMessage}>
        <View style={styles.row}>
          <ComposerInput
            label="Add a caption"
            value={caption}
            onChangeText={(text) => updateChatDraft(account, { caption: text })}
            onSubmit={submitFiles}
          />
          <IconButton filled icon={ArrowUp} label="Send" disabled={errorMessage !== undefined} onPress={submitFiles} />
        </View>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
});
