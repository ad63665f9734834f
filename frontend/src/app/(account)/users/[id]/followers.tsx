import type { ReactNode } from "react";

import { FollowListScreen } from "@/components/square/FollowListScreen";

export default function FollowersRoute(): ReactNode {
  return <FollowListScreen list="followers" />;
}
