import { router } from "expo-router";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAnniversaries } from "@/hooks/anniversaries/useAnniversaries";
import { spacing } from "@/theme/tokens";

import { UpcomingTile } from "./UpcomingTile";

const TILE_COUNT = 3;

/** Home's "Coming up" section. */
export function UpcomingAnniversaries(): ReactNode {
  const { anniversaries, query } = useAnniversaries();
  const upcoming = anniversaries.filter(({ daysLeft }) => daysLeft >= 0).slice(0, TILE_COUNT);

  function renderContent(): ReactNode {
    if (upcoming.length > 0) {
      return (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.tiles}
        >
          {upcoming.map((anniversary) => (
            <UpcomingTile key={anniversary.id} anniversary={anniversary} />
          ))}
        </ScrollView>
      );
    }
    if (query.isLoading)
      return (
        <Skeleton blockCount={TILE_COUNT} blockHeight={103} style={styles.skeleton} blockStyle={styles.skeletonTile} />
      );
    return (
      <ListGroup>
        {query.data ? (
          <ListRow
            icon={CalendarHeart}
            title="Add a date to count down to"
            detail="A first date, a birthday, a festival."
            onPress={() => router.push("/anniversaries/editor")}
          />
        ) : (
          <ListRow
            icon={CalendarHeart}
            title="Your dates haven't loaded"
            detail="Tap to load them."
            onPress={query.refetch}
          />
        )}
      </ListGroup>
    );
  }

  return (
    <View>
      <SectionHeader title="Coming up">
        <Button label="All dates" variant="plain" compact onPress={() => router.push("/anniversaries")} />
      </SectionHeader>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.page },
  skeleton: { flexDirection: "row", gap: spacing.sm },
  skeletonTile: { flex: 1 },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.page },
});
