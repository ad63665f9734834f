import { formatDate } from "@moonthread/core/base";
import { useLocalSearchParams } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";

import { CommentThread } from "@/components/square/CommentThread";
import { IconButton } from "@/components/ui/IconButton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useMemory } from "@/hooks/memories/useMemory";
import { useMarkTargetRead } from "@/hooks/notifications/useMarkTargetRead";
import { useAccount } from "@/hooks/useAccount";
import { hasMemoryMenu, openMemoryMenu } from "@/services/memories/memoryActions";
import { navigateBack } from "@/utils/navigation";

import { MemoryDetail } from "./MemoryDetail";

export function MemoryDetailScreen(): ReactNode {
  const account = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  useMarkTargetRead(id);
  const query = useMemory(id);
  const { data: memory } = query;
  const header = (
    <ScreenHeader title="Memory" subtitle={memory && formatDate(memory.date, "dddd D MMMM YYYY")}>
      {memory && hasMemoryMenu(memory) && (
        <IconButton
          icon={Ellipsis}
          label="Memory options"
          onPress={() => void openMemoryMenu(account, memory, navigateBack)}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {memory ? (
        <CommentThread memory={memory} header={<MemoryDetail memory={memory} />} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      )}
    </Screen>
  );
}
