import { api } from "@moonthread/core/base";
import { useLocalSearchParams } from "expo-router";
import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { squareKeys } from "@/services/square/squareKeys";

import { PeopleList } from "./PeopleList";

export function LikesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { client } = useAccount();
  const people = usePagedQuery({
    queryKey: squareKeys.likes(id),
    fetchPage: (cursor, signal) => client.call(api.listLikes, { params: { id }, query: { cursor }, signal }),
  });
  return (
    <Screen header={<ScreenHeader title="Liked by" />}>
      <PeopleList
        people={people}
        empty={<EmptyState icon={Heart} title="No likes yet" message="Everyone who likes this memory appears here." />}
      />
    </Screen>
  );
}
