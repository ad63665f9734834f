import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useAnniversary } from "@/hooks/anniversaries/useAnniversary";
import { spacing } from "@/theme/tokens";

interface Props {
  anniversaryId: string;
  onRemove?(): void;
}

export function AttachedAnniversary({ anniversaryId, onRemove }: Props): ReactNode {
  const { anniversary } = useAnniversary(anniversaryId);
  if (!anniversary && !onRemove) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={CalendarHeart}
        title={anniversary?.title ?? "Anniversary"}
        detail="Only its title and date are shared"
        trailing={onRemove && <IconButton icon={X} label="Don't share this anniversary" onPress={onRemove} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
