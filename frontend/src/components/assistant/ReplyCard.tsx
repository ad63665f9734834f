import Copy from "lucide-react-native/icons/copy";
import MessageCircle from "lucide-react-native/icons/message-circle";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MoonAndStars } from "@/components/brand/MoonAndStars";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { useAccount } from "@/hooks/useAccount";
import { useMe } from "@/hooks/useMe";
import { formatPlainText, parseReply, type ReplyBlock } from "@/services/assistant/replyFormat";
import { fillChatDraft } from "@/services/chat/draft";
import { copyText } from "@/services/clipboard";
import { layout, spacing } from "@/theme/tokens";
import { navigateToTab } from "@/utils/navigation";

import { ReplyParagraph } from "./ReplyParagraph";
import { SuggestionButton } from "./SuggestionButton";

interface Props {
  text: string;
  isStreaming: boolean;
  onRetry?(): void;
}

export const ReplyCard = memo(function ReplyCard({ text, isStreaming, onRetry }: Props): ReactNode {
  const account = useAccount();
  const isPaired = useMe().coupleId !== null;
  const blocks = parseReply(text);

  function openChatWithDraft(draftText: string): void {
    fillChatDraft(account, draftText);
    navigateToTab("/chat");
  }

  function renderBlock(block: ReplyBlock, index: number): ReactNode {
    if (block.kind !== "suggestion") return <ReplyParagraph key={index} block={block} />;
    const suggestion = formatPlainText([block]);
    const action = isPaired
      ? { label: "Use in chat", icon: MessageCircle, run: openChatWithDraft }
      : { label: "Copy", icon: Copy, run: copyText };
    return (
      <SuggestionButton
        key={index}
        text={suggestion}
        icon={action.icon}
        accessibilityLabel={`${action.label}: ${suggestion}`}
        onPress={() => void action.run(suggestion)}
      />
    );
  }

  return (
    <Card testID="assistant-reply" aria-busy={isStreaming} style={styles.card}>
      <MoonAndStars size={32} />
      {blocks.map(renderBlock)}
      <View style={styles.actions}>
        {!isStreaming && (
          <>
            <IconButton icon={Copy} label="Copy" onPress={() => void copyText(formatPlainText(blocks))} />
            {onRetry && <IconButton icon={RotateCcw} label="Try again" onPress={onRetry} />}
            {isPaired && (
              <Button
                label="Use in chat"
                variant="plain"
                compact
                onPress={() => openChatWithDraft(formatPlainText(blocks))}
                style={styles.chatAction}
              />
            )}
          </>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    minHeight: layout.minTargetSize,
    marginLeft: -spacing.md,
    marginRight: -spacing.sm,
  },
  chatAction: { marginLeft: "auto" },
});
