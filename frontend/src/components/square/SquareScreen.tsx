import type { Feed } from "@moonthread/core/base";
import { router } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { spacing } from "@/theme/tokens";

import { FeedList, type FeedListHandle } from "./FeedList";

const FEED_OPTIONS = [
  { value: "following", label: "Following" },
  { value: "all", label: "All" },
] as const;

export function SquareScreen(): ReactNode {
  const [activeFeed, setActiveFeed] = useState<Feed>("all");
  // A feed stays mounted once opened, which keeps its scroll position.
  const [openedFeeds, setOpenedFeeds] = useState([activeFeed]);
  const activeListRef = useRef<FeedListHandle>(null);

  function openFeed(feed: Feed): void {
    setActiveFeed(feed);
    if (!openedFeeds.includes(feed)) setOpenedFeeds([...openedFeeds, feed]);
  }

  const header = (
    <ScreenHeader title="Square" leading="none">
      {/* A browser has no pull to refresh. */}
      {Platform.OS === "web" && (
        <IconButton icon={RefreshCw} label="Refresh" onPress={() => void activeListRef.current?.showNewest()} />
      )}
      <IconButton icon={UserRoundSearch} label="Find people" onPress={() => router.push("/users/search")} />
    </ScreenHeader>
  );
  return (
    <Screen isTab header={header}>
      <View style={styles.feedSwitch}>
        <SegmentedControl label="Feed" options={FEED_OPTIONS} value={activeFeed} onChange={openFeed} />
      </View>
      {openedFeeds.map((feed) => (
        <FeedList
          key={feed}
          feed={feed}
          isActive={feed === activeFeed}
          ref={feed === activeFeed ? activeListRef : undefined}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  feedSwitch: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
