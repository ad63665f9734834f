import type { ReactNode } from "react";

import { FollowListScreen } from "@/components/square/FollowListScreen";

export default function FollowingRoute(): ReactNode {
  return <FollowListScreen list="following" />;
}
