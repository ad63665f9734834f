import { api, formatInstant, type BarredUser } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { confirmAction } from "@/services/dialogs";
import { openProfile } from "@/services/square/openProfile";
import { squareKeys } from "@/services/square/squareKeys";
import { showErrorToast } from "@/services/toasts";

import { UserList } from "./UserList";
import { UserRow } from "./UserRow";

export function BarredUserList(): ReactNode {
  const { client } = useAccount();
  const { items, query } = usePagedQuery({
    queryKey: squareKeys.barredUsers,
    fetchPage: (cursor, signal) => client.call(api.listBarredUsers, { query: { cursor }, signal }),
  });
  const { mutate: liftBar } = useMutation({
    mutationFn: (id: string) => client.call(api.liftPostingBar, { params: { id } }),
    onError: showErrorToast,
    onSuccess: () => query.refetch(),
  });

  async function confirmLift({ id, nickname }: BarredUser): Promise<void> {
    const message = `${nickname} will be able to post and comment publicly again.`;
    if (await confirmAction({ title: "Lift this bar?", message, confirmLabel: "Lift the bar" })) liftBar(id);
  }

  return (
    <UserList
      query={query}
      rows={items}
      renderRow={(user) => (
        <UserRow
          user={user}
          detail={`Barred ${formatInstant(user.barredAt, "D MMM YYYY")}`}
          onPress={() => openProfile(user.id)}
        >
          <Button
            label="Lift bar"
            accessibilityLabel={`Lift bar on ${user.nickname}`}
            variant="outlined"
            compact
            onPress={() => void confirmLift(user)}
          />
        </UserRow>
      )}
      empty={
        <EmptyState
          icon={ShieldCheck}
          title="No one is barred"
          message="Everyone can post and comment on the Square."
        />
      }
    />
  );
}
