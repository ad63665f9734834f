import type { Memory } from "@moonthread/core/base";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AudienceLabel } from "@/components/audience/AudienceLabel";
import { AUDIENCES } from "@/components/audience/audiences";
import { Touchable } from "@/components/ui/motion/Touchable";
import { TimeAgo } from "@/components/ui/TimeAgo";
import { useAccount } from "@/hooks/useAccount";
import { useToday } from "@/hooks/useToday";
import { chooseAudience } from "@/services/memories/audienceActions";
import { layout } from "@/theme/tokens";

import { formatMemoryDate } from "./formatMemoryDate";
import { MemoryByline } from "./MemoryByline";

interface Props {
  memory: Memory;
  showsPublishedTime?: boolean;
  /** Controls after the audience label. */
  children?: ReactNode;
}

/** The author, the date and the audience. The author's own audience label opens the audience menu. */
export function MemoryHeader({ memory, showsPublishedTime, children }: Props): ReactNode {
  const account = useAccount();
  const today = useToday();
  const { author, visibility, publishedAt } = memory;
  const caption =
    showsPublishedTime && publishedAt ? <TimeAgo instant={publishedAt} /> : formatMemoryDate(memory.date, today);

  return (
    <View style={styles.header}>
      <Touchable
        role="link"
        feedback="fade"
        onPress={() => router.navigate(`/users/${author.id}`)}
        style={styles.author}
      >
        <MemoryByline author={author} caption={caption} />
      </Touchable>
      <View style={styles.actions}>
        {memory.canEdit ? (
          <Touchable
            aria-label={`${AUDIENCES[visibility].label}. Change who can see it`}
            onPress={() => void chooseAudience(account, [memory])}
            style={styles.audience}
          >
            <AudienceLabel visibility={visibility} />
          </Touchable>
        ) : (
          !showsPublishedTime && <AudienceLabel visibility={visibility} />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  author: { maxWidth: "100%" },
  actions: { flexDirection: "row", alignItems: "center" },
  audience: { minHeight: layout.minTargetSize, justifyContent: "center" },
});
