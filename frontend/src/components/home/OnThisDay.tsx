import { api, splitDate } from "@moonthread/core/base";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AUDIENCES } from "@/components/audience/audiences";
import { MemoryLinkCard } from "@/components/memories/MemoryLinkCard";
import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useToday } from "@/hooks/useToday";
import { memoryKeys } from "@/services/memories/memoryKeys";
import { spacing } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

/** Memories from today's date in earlier years. Renders nothing on a day without any. */
export function OnThisDay(): ReactNode {
  const { client } = useAccount();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const { items } = usePagedQuery({
    queryKey: memoryKeys.onThisDay(today),
    fetchPage: (cursor, signal) => client.call(api.listOnThisDay, { query: { cursor }, signal }),
  });
  if (items.length === 0) return null;

  return (
    <View>
      <SectionHeader title="On this day">
        {items.length > 1 && (
          <Button
            label={isExpanded ? "Show less" : `${items.length - 1} more`}
            variant="plain"
            compact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionHeader>
      <View style={styles.list}>
        {(isExpanded ? items : items.slice(0, 1)).map((memory) => {
          const { icon, label } = AUDIENCES[memory.visibility];
          const yearsAgo = formatCount(splitDate(today).year - splitDate(memory.date).year, "year");
          return (
            <MemoryLinkCard
              key={memory.id}
              href={`/memories/${memory.id}`}
              content={memory}
              captionIcon={icon}
              caption={`${label} · ${yearsAgo} ago`}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
