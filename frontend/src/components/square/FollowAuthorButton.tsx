import type { Memory } from "@moonthread/core/base";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useFollow } from "@/hooks/square/useFollow";
import { useAccount } from "@/hooks/useAccount";
import { showToast } from "@/services/toasts";

/** A memory card's shortcut, shown only until its author is followed. */
export function FollowAuthorButton({ memory }: { memory: Memory }): ReactNode {
  const { userId } = useAccount();
  const { author } = memory;
  const { isFollowed, setFollowed } = useFollow(author, memory.followsAuthor);
  if (isFollowed || author.id === userId) return null;

  function handlePress(): void {
    setFollowed(true);
    showToast(`Following ${author.nickname}`, {
      tone: "success",
      action: { label: "Undo", onPress: () => setFollowed(false) },
    });
  }

  return (
    <Button
      label="Follow"
      accessibilityLabel={`Follow ${author.nickname}`}
      variant="plain"
      compact
      onPress={handlePress}
    />
  );
}
