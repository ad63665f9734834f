import { api, formatInstant, type SignedInDevice } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useSignOut } from "@/hooks/useSignOut";
import { confirmAction } from "@/services/dialogs";
import { showErrorToast, showToast } from "@/services/toasts";
import { formatTimeAgo } from "@/utils/format";

const UNNAMED_DEVICE = "Unknown device";

function describeUse({ isCurrent, lastUsedAt, createdAt }: SignedInDevice): string {
  const lastUse = isCurrent ? "This device" : `Last used: ${formatTimeAgo(lastUsedAt)}`;
  return `${lastUse}\nSigned in ${formatInstant(createdAt, "D MMM YYYY")}`;
}

export function DevicesScreen(): ReactNode {
  const { client, queryClient } = useAccount();
  const signOut = useSignOut();
  const { items: devices, query } = usePagedQuery({
    queryKey: queryKeys.devices,
    fetchPage: (cursor, signal) => client.call(api.listDevices, { query: { cursor }, signal }),
    staleTime: 0,
  });
  const revocation = useMutation({
    mutationFn: (id: string | undefined) =>
      id ? client.call(api.revokeDevice, { params: { id } }) : client.call(api.revokeOtherDevices),
    onSuccess: () => showToast("Signed out", { tone: "success" }),
    onError: showErrorToast,
    onSettled: () => refreshQueries(queryClient, queryKeys.devices),
  });

  async function confirmRevocation(subject: string, deviceId?: string): Promise<void> {
    const message = "Access to your chat, memories and albums ends there at once.";
    if (await confirmAction({ title: `Sign out ${subject}?`, message, confirmLabel: "Sign out" }))
      revocation.mutate(deviceId);
  }

  function renderDevice(device: SignedInDevice): ReactNode {
    const name = device.name || UNNAMED_DEVICE;
    const handlePress = (): Promise<void> => (device.isCurrent ? signOut() : confirmRevocation(name, device.id));
    return (
      <ListRow
        key={device.id}
        icon={name.startsWith("Browser") ? Monitor : Smartphone}
        title={name}
        detail={describeUse(device)}
        trailing={
          <Button
            label="Sign out"
            accessibilityLabel={`Sign out ${name}`}
            variant="plain"
            compact
            onPress={handlePress}
          />
        }
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Signed-in devices" />}>
      <ScrollBody>
        {query.data ? (
          <ListGroup footnote="A device that isn't used for 180 days is signed out by itself.">
            {devices.map(renderDevice)}
          </ListGroup>
        ) : (
          <QueryFallback query={query} />
        )}
        {query.hasNextPage && (
          <Button label="Show more" variant="plain" loading={query.isFetchingNextPage} onPress={query.fetchNextPage} />
        )}
        {devices.length > 1 && (
          <Button
            label="Sign out all others"
            variant="outlined"
            loading={revocation.isPending}
            onPress={() => confirmRevocation("all other devices")}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
