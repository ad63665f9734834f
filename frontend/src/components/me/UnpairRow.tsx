import { api, RETENTION_DAYS, type Couple } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import HeartOff from "lucide-react-native/icons/heart-off";
import type { ReactNode } from "react";

import { refreshQueries } from "@/api/refreshQueries";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/useAccount";
import { sendCoupleChange } from "@/services/account/coupleChange";
import { confirmAction } from "@/services/dialogs";
import { showErrorToast, showToast, showToastWhilePending } from "@/services/toasts";

export function UnpairRow({ couple }: { couple: Couple }): ReactNode {
  const account = useAccount();
  const { client, queryClient } = account;
  const partnerName = couple.partner.nickname;
  const unpairing = useMutation({
    mutationFn() {
      const request = sendCoupleChange(account, () => client.call(api.unpair, { query: { coupleId: couple.id } }));
      return showToastWhilePending("Unpairing…", request);
    },
    onSuccess: () => showToast("You're no longer paired. Your own memories are still here."),
    onError: showErrorToast,
    onSettled: () => refreshQueries(queryClient),
  });

  async function confirmUnpairing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Unpair from ${partnerName}?`,
      consequences: [
        "Memories and anniversaries shared as “Just us” turn private. You each keep your own.",
        `Your chat closes. You can both read and export it for ${RETENTION_DAYS} days; then it is deleted.`,
        "You leave each other's albums. What you each uploaded moves to an album of your own.",
        `${partnerName} will be told.`,
      ],
      confirmLabel: "Unpair",
      cancelLabel: "Stay paired",
    });
    if (isConfirmed) unpairing.mutate();
  }

  return (
    <ListGroup>
      <ListRow
        icon={HeartOff}
        title={`Unpair from ${partnerName}`}
        destructive
        disabled={unpairing.isPending}
        onPress={confirmUnpairing}
      />
    </ListGroup>
  );
}
