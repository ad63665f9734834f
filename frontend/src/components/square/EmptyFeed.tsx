import type { Feed } from "@moonthread/core/base";
import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";

export function EmptyFeed({ feed }: { feed: Feed }): ReactNode {
  return feed === "following" ? (
    <EmptyState
      icon={UsersRound}
      title="Follow a story you love"
      message="Public memories from the people you follow gather here."
      action={{ label: "Find people to follow", onPress: () => router.push("/users/search") }}
    />
  ) : (
    <EmptyState
      icon={Sparkles}
      title="The Square is quiet"
      message="Memories shared with everyone appear here. Yours could be the first."
      action={{ label: "Write a memory", onPress: () => router.push("/memories/new") }}
    />
  );
}
