import type { Chat, MessagePage } from "@moonthread/core/base";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Wind from "lucide-react-native/icons/wind";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { JumpToLatestButton } from "@/components/chat/thread/JumpToLatestButton";
import { MessageThread } from "@/components/chat/thread/MessageThread";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Typography } from "@/components/ui/Typography";
import { useThreadNavigation } from "@/hooks/chat/useThreadNavigation";
import { useAccount } from "@/hooks/useAccount";
import { formatDaysLeft } from "@/services/chat/chatFormat";
import { MessageHistory } from "@/services/chat/MessageHistory";
import { createWindow } from "@/services/chat/messageWindow";
import { spacing } from "@/theme/tokens";

export function ClosedThread({ chat, latestPage }: { chat: Chat; latestPage: MessagePage }): ReactNode {
  const { client } = useAccount();
  const [history] = useState(() => new MessageHistory(client, chat.id, createWindow(latestPage)));
  const navigation = useThreadNavigation(history);
  return (
    <>
      <MessageThread
        chat={chat}
        navigation={navigation}
        empty={<EmptyState icon={Wind} title="No messages" message="Nothing was sent in this chat." />}
      />
      <View>
        {!navigation.isAtLatest && <JumpToLatestButton onPress={() => navigation.showLatest()} />}
        <Card style={styles.notice}>
          <View style={styles.texts}>
            <Typography variant="bodyStrong">{formatDaysLeft(chat.daysLeft)}</Typography>
            <Typography variant="small" color="textSecond">
              This chat is closed. Export it to keep a copy.
            </Typography>
          </View>
          <Button label="Export" icon={Download} compact onPress={() => router.push(`/me/export?chatId=${chat.id}`)} />
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", margin: spacing.lg, padding: spacing.lg },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
