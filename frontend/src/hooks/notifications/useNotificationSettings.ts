import { api, type NotificationKind, type NotificationSettings } from "@moonthread/core/base";
import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useAccount } from "@/hooks/useAccount";
import { createSettingsQuery } from "@/services/notifications/notificationQueries";
import { showErrorToast } from "@/services/toasts";

interface SwitchChange {
  kind: NotificationKind;
  isEnabled: boolean;
}

/** A switch moves at once, and moves back with a message if the server does not store it. */
export function useNotificationSettings(): {
  query: UseQueryResult<NotificationSettings>;
  changeSwitch(change: SwitchChange): void;
} {
  const account = useAccount();
  const { client, queryClient } = account;
  const queryKey = queryKeys.notificationSettings;

  function setCachedSwitch(kind: NotificationKind, isEnabled: boolean): void {
    queryClient.setQueryData<NotificationSettings>(
      queryKey,
      (settings) => settings && { ...settings, [kind]: isEnabled },
    );
  }

  const query = useQuery(createSettingsQuery(account));
  const { mutate } = useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: "notificationSettings" },
    mutationFn: ({ kind, isEnabled }: SwitchChange) =>
      client.call(api.updateNotificationSettings, { body: { [kind]: isEnabled } }),
    async onMutate({ kind, isEnabled }) {
      await queryClient.cancelQueries({ queryKey });
      setCachedSwitch(kind, isEnabled);
    },
    onError(error, { kind, isEnabled }) {
      setCachedSwitch(kind, !isEnabled);
      showErrorToast(error);
    },
  });
  return { query, changeSwitch: mutate };
}
