import { router } from "expo-router";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAnniversaries } from "@/hooks/anniversaries/useAnniversaries";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";
import { spacing } from "@/theme/tokens";

import { AnniversaryLink } from "./AnniversaryLink";
import { AnniversaryRow } from "./AnniversaryRow";
import { CountdownCard } from "./CountdownCard";
import { UnsentNotice } from "./UnsentNotice";

function openEditor(): void {
  router.push("/anniversaries/editor");
}

function renderRow(anniversary: LocalAnniversary, index: number): ReactNode {
  const isNext = index === 0 && anniversary.daysLeft >= 0;
  return (
    <View style={[styles.row, isNext && styles.framedRow]}>
      <AnniversaryLink anniversary={anniversary}>
        {isNext ? (
          <CountdownCard anniversary={anniversary} eyebrow="Next" />
        ) : (
          <AnniversaryRow anniversary={anniversary} />
        )}
      </AnniversaryLink>
      <UnsentNotice anniversary={anniversary} />
    </View>
  );
}

export function AnniversariesScreen(): ReactNode {
  const { anniversaries, query } = useAnniversaries();
  const isEmpty = query.data !== undefined && anniversaries.length === 0;
  const header = (
    <ScreenHeader title="Anniversaries">
      <IconButton icon={Trash2} label="Recently deleted" onPress={() => router.push("/anniversaries/deleted")} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        rows={anniversaries}
        getRowKey={(anniversary) => anniversary.clientId ?? anniversary.id}
        renderRow={renderRow}
        estimatedItemSize={92}
        skeleton={<Skeleton blockCount={4} blockHeight={80} />}
        empty={
          <EmptyState
            icon={CalendarHeart}
            title="Days worth counting to"
            message="Keep a birthday or a first date by the sun or the moon, and we'll remind you."
            action={{ label: "Add a date", onPress: openEditor }}
          />
        }
      />
      {!isEmpty && <FloatingButton label="New anniversary" onPress={openEditor} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  // The list clips each row, and the frame's stroke runs outside its card.
  framedRow: { paddingTop: 2 },
});
