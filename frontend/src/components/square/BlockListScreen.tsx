import { api, formatInstant, type Instant, type UserSummary } from "@moonthread/core/base";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import { queryKeys } from "@/api/queryKeys";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useQueuedBlocks } from "@/hooks/square/useQueuedBlocks";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { confirmUnblock } from "@/services/square/blocking";
import { navigateBack } from "@/utils/navigation";

import { UserList } from "./UserList";
import { UserRow } from "./UserRow";

interface BlockRow extends UserSummary {
  /** Absent while the block is queued. */
  blockedAt?: Instant;
}

export function BlockListScreen(): ReactNode {
  const account = useAccount();
  const queuedBlocks = useQueuedBlocks();
  const { items, query } = usePagedQuery({
    queryKey: queryKeys.blocks,
    fetchPage: (cursor, signal) => account.client.call(api.listBlockedUsers, { query: { cursor }, signal }),
  });
  const rows: BlockRow[] = [
    ...[...queuedBlocks.values()].filter((block) => block.isBlocked).map((block) => block.user),
    ...items.filter((user) => !queuedBlocks.has(user.id)),
  ];
  return (
    <Screen header={<ScreenHeader title="Block list" onLeadingPress={() => navigateBack("/me")} />}>
      <UserList
        query={query}
        rows={rows}
        renderRow={(user) => (
          <UserRow
            user={user}
            detail={
              user.blockedAt
                ? `Blocked ${formatInstant(user.blockedAt, "D MMM YYYY")}`
                : "Not in effect yet: waiting to be sent"
            }
          >
            <Button
              label="Unblock"
              accessibilityLabel={`Unblock ${user.nickname}`}
              variant="outlined"
              compact
              onPress={() => void confirmUnblock(account, user)}
            />
          </UserRow>
        )}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="No one is blocked"
            message="If someone bothers you, block them from their profile. They won't be told."
          />
        }
      />
    </Screen>
  );
}
