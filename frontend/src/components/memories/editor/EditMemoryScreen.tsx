import { hasErrorCode } from "@moonthread/core/base";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useMemory } from "@/hooks/memories/useMemory";
import { useDraft } from "@/hooks/useDraft";
import { getDraftKey } from "@/services/memories/MemoryDraft";

import { MemoryEditor } from "./MemoryEditor";

export function EditMemoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMemory(id);
  const [draft] = useDraft(getDraftKey(id));
  const { data: memory } = query;

  if (memory)
    return memory.canEdit ? <MemoryEditor draftId={id} memory={memory} /> : <Redirect href={`/memories/${id}`} />;
  // The draft of a memory that has been deleted continues as a new memory.
  if (draft && hasErrorCode(query.error, "not_found")) return <MemoryEditor draftId={id} />;
  return (
    <Screen header={<ScreenHeader title="Edit memory" leading="close" />}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
