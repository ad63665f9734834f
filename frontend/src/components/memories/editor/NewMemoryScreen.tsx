import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DEFAULT_DRAFT_ID } from "@/services/memories/MemoryDraft";

import { MemoryEditor } from "./MemoryEditor";

export function NewMemoryScreen(): ReactNode {
  const { draftId = DEFAULT_DRAFT_ID } = useLocalSearchParams<{ draftId?: string }>();
  return <MemoryEditor draftId={draftId} />;
}
