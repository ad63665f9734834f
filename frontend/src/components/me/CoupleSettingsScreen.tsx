import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton } from "@/components/ui/Skeleton";
import { useCouple } from "@/hooks/useCouple";
import { navigateToTab } from "@/utils/navigation";

import { CoupleSettings } from "./CoupleSettings";
import { UnpairRow } from "./UnpairRow";

export function CoupleSettingsScreen(): ReactNode {
  const couple = useCouple();
  const isUnpaired = couple === null;
  useFocusEffect(
    useCallback(() => {
      if (isUnpaired) navigateToTab("/me");
    }, [isUnpaired]),
  );
  return (
    <Screen header={<ScreenHeader title="The two of you" />}>
      <ScrollBody>
        {couple ? (
          <>
            <CoupleSettings couple={couple} />
            <UnpairRow couple={couple} />
          </>
        ) : (
          <Skeleton />
        )}
      </ScrollBody>
    </Screen>
  );
}
