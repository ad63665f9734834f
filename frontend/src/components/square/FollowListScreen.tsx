import { api } from "@moonthread/core/base";
import { useLocalSearchParams } from "expo-router";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useProfile } from "@/hooks/square/useProfile";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { squareKeys, type FollowList } from "@/services/square/squareKeys";
import { navigateToTab } from "@/utils/navigation";

import { PeopleList } from "./PeopleList";

const LISTS = {
  followers: { route: api.listFollowers, title: "Followers", emptyTitle: "No followers yet" },
  following: { route: api.listFollowing, title: "Following", emptyTitle: "Not following anyone yet" },
};

export function FollowListScreen({ list }: { list: FollowList }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { client } = useAccount();
  const { route, title, emptyTitle } = LISTS[list];
  const { data: profile } = useProfile(id);
  const people = usePagedQuery({
    queryKey: squareKeys.followList(id, list),
    fetchPage: (cursor, signal) => client.call(route, { params: { id }, query: { cursor }, signal }),
  });
  return (
    <Screen header={<ScreenHeader title={title} subtitle={profile?.nickname} />}>
      <PeopleList
        people={people}
        empty={
          <EmptyState
            icon={UsersRound}
            title={emptyTitle}
            message="People find each other through the memories on the Square."
            action={{ label: "Visit the Square", onPress: () => navigateToTab("/square") }}
          />
        }
      />
    </Screen>
  );
}
