import { api } from "@moonthread/core/base";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAccount } from "@/hooks/useAccount";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { squareKeys } from "@/services/square/squareKeys";

import { ReportCard } from "./ReportCard";

export function ReportQueue(): ReactNode {
  const { client } = useAccount();
  const { items, query } = usePagedQuery({
    queryKey: squareKeys.reportQueue,
    fetchPage: (cursor, signal) => client.call(api.listReports, { query: { cursor }, signal }),
    // Its text may stop being public while this device is away.
    meta: { persistence: "never" },
  });
  return (
    <PagedList
      query={query}
      rows={items}
      getRowKey={(report) => report.id}
      renderRow={(report) => <ReportCard report={report} />}
      empty={
        <EmptyState
          icon={ShieldCheck}
          title="All clear"
          message="No reports are waiting. Thank you for looking after the Square."
          action={{ label: "Check again", onPress: () => void query.refetch() }}
        />
      }
      skeleton={<Skeleton blockCount={2} blockHeight={240} />}
    />
  );
}
