import type { UserSummary } from "@moonthread/core/base";
import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/useAccount";
import { useCouple } from "@/hooks/useCouple";

interface Props {
  user: UserSummary;
  detail: string;
  trailing?: ReactNode;
}

export function UserCard({ user, ...rowProps }: Props): ReactNode {
  const isMe = useAccount().userId === user.id;
  const isPartner = useCouple()?.partner.id === user.id;
  const avatar = <Avatar user={user} tone={isMe ? "me" : isPartner ? "partner" : undefined} />;
  return (
    <ListGroup>
      <ListRow {...rowProps} title={isMe ? `${user.nickname} (you)` : user.nickname} leading={avatar} />
    </ListGroup>
  );
}
