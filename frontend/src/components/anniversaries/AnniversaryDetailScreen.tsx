import { router, useLocalSearchParams } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAnniversary } from "@/hooks/anniversaries/useAnniversary";
import { useMarkTargetRead } from "@/hooks/notifications/useMarkTargetRead";
import { useAccount } from "@/hooks/useAccount";
import { deleteAnniversary } from "@/services/anniversaries/anniversaryActions";
import type { LocalAnniversary } from "@/services/anniversaries/localAnniversaries";
import { navigateBack } from "@/utils/navigation";

import { AnniversaryDetail } from "./AnniversaryDetail";

export function AnniversaryDetailScreen(): ReactNode {
  const account = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  useMarkTargetRead(id);
  const { anniversary, query } = useAnniversary(id);
  // Keeps the content in place while the screen closes.
  const [deletedAnniversary, setDeletedAnniversary] = useState<LocalAnniversary>();
  const shownAnniversary = anniversary ?? deletedAnniversary;

  function handleDelete(target: LocalAnniversary): void {
    setDeletedAnniversary(target);
    deleteAnniversary(account, target);
    navigateBack("/anniversaries");
  }

  const header = (
    <ScreenHeader title="Anniversary">
      {anniversary?.canEdit && (
        <>
          <IconButton
            icon={Pencil}
            label="Edit anniversary"
            onPress={() => router.push(`/anniversaries/editor?id=${anniversary.id}`)}
          />
          <IconButton icon={Trash} label="Delete anniversary" onPress={() => handleDelete(anniversary)} />
        </>
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody>
        {shownAnniversary ? <AnniversaryDetail anniversary={shownAnniversary} /> : <QueryFallback query={query} />}
      </ScrollBody>
    </Screen>
  );
}
