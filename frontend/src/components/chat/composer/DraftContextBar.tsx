import type { UserSummary } from "@moonthread/core/base";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { QuoteCard } from "@/components/chat/bubble/QuoteCard";
import { IconButton } from "@/components/ui/IconButton";
import { useAccount } from "@/hooks/useAccount";
import { updateChatDraft, type ChatDraft } from "@/services/chat/draft";

/** Shows the message that the composer is editing or replying to. */
export function DraftContextBar({ draft, partner }: { draft: ChatDraft; partner: UserSummary }): ReactNode {
  const account = useAccount();
  const { edit, replyTo } = draft;
  const quote = edit ? ({ kind: "text", text: edit.originalText } as const) : replyTo;
  if (!quote) return null;
  const replyTitle = `Replying to ${replyTo?.senderId === partner.id ? partner.nickname : "yourself"}`;
  return (
    <View style={styles.bar}>
      <View style={styles.quote}>
        <QuoteCard title={edit ? "Editing" : replyTitle} quote={quote} />
      </View>
      <IconButton
        icon={X}
        label={edit ? "Cancel edit" : "Cancel reply"}
        onPress={() => updateChatDraft(account, edit ? { edit: undefined } : { replyTo: undefined })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: 10 },
  quote: { flex: 1 },
});
