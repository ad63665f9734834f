import type { MessageQuote } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/ui/motion/Touchable";
import { useThreadContext } from "@/hooks/chat/useThreadContext";
import { getSenderName } from "@/services/chat/chatFormat";

import { QuoteCard } from "./QuoteCard";

/** The quote at the top of a reply. It leads to the original message. */
export function BubbleQuote({ quote, isOwn }: { quote: MessageQuote; isOwn: boolean }): ReactNode {
  const { partner, showMessage } = useThreadContext();
  return (
    <Touchable
      feedback="fade"
      accessibilityHint="Shows the original message"
      onPress={() => showMessage(quote.id)}
      style={styles.quote}
    >
      <QuoteCard title={getSenderName(quote.senderId, partner)} quote={quote} isOnAccent={isOwn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: { margin: 6, marginBottom: 0 },
});
