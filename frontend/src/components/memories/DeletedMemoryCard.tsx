import { api, type DeletedMemory } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { queryKeys } from "@/api/queryKeys";
import { refreshQueries } from "@/api/refreshQueries";
import { AUDIENCES } from "@/components/audience/audiences";
import { DeletedRecordCard } from "@/components/ui/DeletedRecordCard";
import { useAccount } from "@/hooks/useAccount";
import { confirmAction } from "@/services/dialogs";
import { showErrorToast, showToast } from "@/services/toasts";
import { formatCount } from "@/utils/format";

import { MemorySummary } from "./MemorySummary";

const PURGE_CONFIRMATION = {
  title: "Delete this memory forever?",
  message: "Its words, photos, likes and comments can't be brought back.",
  confirmLabel: "Yes, delete forever",
};

const PUBLIC_RESTORE_CONFIRMATION = {
  title: "Put this back on the Square?",
  message: "It was public when you deleted it, so everyone will be able to see it again.",
  confirmLabel: "Restore as public",
};

export function DeletedMemoryCard({ memory }: { memory: DeletedMemory }): ReactNode {
  const { client, queryClient } = useAccount();
  const params = { id: memory.id };
  const audience = AUDIENCES[memory.visibility];
  const callbacks = { onError: showErrorToast, onSettled: (): void => refreshQueries(queryClient, queryKeys.memories) };
  const restoration = useMutation({
    mutationFn: () => client.call(api.restoreMemory, { params }),
    onSuccess: ({ visibility }) => showToast(`Back on Home as “${AUDIENCES[visibility].label}”`, { tone: "success" }),
    ...callbacks,
  });
  const purge = useMutation({ mutationFn: () => client.call(api.purgeMemory, { params }), ...callbacks });

  async function restoreMemory(): Promise<void> {
    if (memory.visibility !== "public" || (await confirmAction(PUBLIC_RESTORE_CONFIRMATION))) restoration.mutate();
  }

  async function purgeMemory(): Promise<void> {
    if (await confirmAction(PURGE_CONFIRMATION)) purge.mutate();
  }

  return (
    <DeletedRecordCard
      restoreAction={{ loading: restoration.isPending, onPress: restoreMemory }}
      deleteAction={{ loading: purge.isPending, onPress: purgeMemory }}
    >
      <MemorySummary
        content={memory}
        captionIcon={audience.icon}
        caption={`${audience.label} · ${formatCount(memory.daysLeft, "day")} left`}
      />
    </DeletedRecordCard>
  );
}
