import { api } from "@moonthread/core/base";
import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import type { ReactNode } from "react";

import { queryKeys } from "@/api/queryKeys";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useAccount } from "@/hooks/useAccount";
import { formatBytes } from "@/utils/format";

import { StoredFileRow } from "./StoredFileRow";
import { UsageCard } from "./UsageCard";

export function StorageScreen(): ReactNode {
  const { client } = useAccount();
  const query = useQuery({
    queryKey: queryKeys.storage,
    queryFn: ({ signal }) => client.call(api.getStorageUsage, { signal }),
    // Files are deleted on other screens, so the figures reload on every return.
    enabled: useIsFocused(),
    staleTime: 0,
  });

  function renderContent(): ReactNode {
    const usage = query.data;
    if (!usage) return <QueryFallback query={query} />;
    if (usage.usedBytes === 0) {
      return (
        <EmptyState
          icon={Cloud}
          title={`All ${formatBytes(usage.quotaBytes)} are free`}
          message="The photos, videos and voice messages that you add are counted here."
          action={{ label: "Go to albums", onPress: () => router.dismissTo("/albums") }}
        />
      );
    }
    return (
      <>
        <UsageCard usage={usage} />
        {usage.largestFiles.length > 0 && (
          <ListGroup
            title="Your largest files"
            footnote="Open a file to delete it. A bin's files count until they are deleted forever."
          >
            {usage.largestFiles.map((file) => (
              <StoredFileRow key={file.media.objectKey} file={file} />
            ))}
          </ListGroup>
        )}
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Storage" />}>
      <ScrollBody>{renderContent()}</ScrollBody>
    </Screen>
  );
}
