import type { Person } from "@moonthread/core/base";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useFollow } from "@/hooks/square/useFollow";

export function FollowButton({ person }: { person: Person }): ReactNode {
  const { isFollowed, setFollowed } = useFollow(person, person.isFollowed);
  const label = isFollowed ? "Unfollow" : "Follow";
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${person.nickname}`}
      variant={isFollowed ? "outlined" : "filled"}
      compact
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}
