import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAnniversary } from "@/hooks/anniversaries/useAnniversary";

import { AnniversaryForm } from "./AnniversaryForm";

/** Creating and editing share one route: a second route would move the lunar tables into the web's shared chunk. */
export function AnniversaryEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { anniversary, query } = useAnniversary(id);
  return (
    <Screen header={<ScreenHeader title={id ? "Edit anniversary" : "New anniversary"} leading="close" />}>
      {id && !anniversary?.canEdit ? (
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      ) : (
        <AnniversaryForm original={anniversary} />
      )}
    </Screen>
  );
}
