import type { Message } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/motion/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useCouple } from "@/hooks/useCouple";
import { useMe } from "@/hooks/useMe";
import { formatMessageDateTime } from "@/services/chat/chatFormat";
import { splitAtMatch } from "@/services/chat/messageText";
import { spacing } from "@/theme/tokens";
import { navigateToTab } from "@/utils/navigation";

export function MessageSearchResult({ message, searchText }: { message: Message; searchText: string }): ReactNode {
  const me = useMe();
  const partner = useCouple()?.partner;
  const isOwn = message.senderId === me.id;
  const sender = isOwn ? me : partner;
  const [before, match, after] = splitAtMatch(message.text ?? "", searchText);
  return (
    <Touchable feedback="fade" onPress={() => navigateToTab(`/chat?messageId=${message.id}`)}>
      <Card style={styles.card}>
        {sender && <Avatar user={sender} tone={isOwn ? "me" : "partner"} />}
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Typography variant="smallStrong" numberOfLines={1}>
              {isOwn ? "You" : partner?.nickname}
            </Typography>
            <Typography variant="caption" color="textSecond">
              {formatMessageDateTime(message.createdAt)}
            </Typography>
          </View>
          <Typography numberOfLines={2}>
            {before}
            <Typography variant="bodyStrong" color="accent">
              {match}
            </Typography>
            {after}
          </Typography>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 14 },
  texts: { flex: 1, gap: spacing.xs / 2 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
