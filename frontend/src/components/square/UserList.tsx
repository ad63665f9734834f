import type { UserSummary } from "@moonthread/core/base";
import type { ComponentProps, ReactNode } from "react";

import { PagedList } from "@/components/ui/PagedList";
import { Skeleton } from "@/components/ui/Skeleton";
import { spacing } from "@/theme/tokens";

const ROW_HEIGHT = 72;

type Props<Row> = Pick<ComponentProps<typeof PagedList<Row>>, "query" | "rows" | "renderRow" | "empty">;

/** A `PagedList` of `UserRow`s. */
export function UserList<Row extends UserSummary>(props: Props<Row>): ReactNode {
  return (
    <PagedList
      {...props}
      getRowKey={(user) => user.id}
      rowGap={spacing.sm}
      estimatedItemSize={ROW_HEIGHT + spacing.sm}
      skeleton={<Skeleton blockCount={5} blockHeight={ROW_HEIGHT} />}
    />
  );
}
