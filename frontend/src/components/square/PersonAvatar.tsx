import type { UserSummary } from "@moonthread/core/base";
import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { useAccount } from "@/hooks/useAccount";
import { useCouple } from "@/hooks/useCouple";

/** An avatar that keeps the couple's colours for the user and their partner. */
export function PersonAvatar({ user, size }: { user: UserSummary; size?: number }): ReactNode {
  const { userId } = useAccount();
  const partnerTone = useCouple()?.partner.id === user.id ? "partner" : undefined;
  return <Avatar user={user} size={size} tone={user.id === userId ? "me" : partnerTone} />;
}
