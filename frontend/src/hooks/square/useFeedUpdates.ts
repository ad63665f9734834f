import { api, SECOND_MS, type Feed, type FeedUpdates, type Instant } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useAccount } from "@/hooks/useAccount";
import { squareKeys } from "@/services/square/squareKeys";

const POLL_INTERVAL_MS = 20 * SECOND_MS;

/** Polls while the feed is on screen: a frame for every public memory would have to reach every socket. */
export function useFeedUpdates(feed: Feed, since: Instant | undefined, isEnabled: boolean): FeedUpdates | undefined {
  const { client } = useAccount();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: squareKeys.feedUpdates(feed, since),
    queryFn: ({ signal }) => client.call(api.getFeedUpdates, { query: { feed, since }, signal }),
    enabled: isEnabled && isFocused,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { persistence: "never" },
  });
  return query.data;
}
