import { LegendList, type LegendListProps, type LegendListRef } from "@legendapp/list/react-native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { Platform, RefreshControl, StyleSheet, View } from "react-native";

import { ThreadLoader } from "@/components/brand/ThreadLoader";
import { useIsOffline } from "@/hooks/useIsOffline";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { layout, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Button } from "./Button";
import { QueryFallback } from "./QueryFallback";

// A phone's keyboard covers the last rows. The web list would pass these props on to its DOM element.
const keyboardProps = Platform.select({
  native: { keyboardShouldPersistTaps: "handled", keyboardDismissMode: "on-drag" } as const,
});

// Only the first row has a known position before layout. With a larger viewport, the others would be drawn at
// estimated positions and then jump. On a phone, the list would hide that row again while it measures the others.
const firstRowProps = Platform.select({ web: { showImmediately: true, estimatedListSize: { width: 1, height: 1 } } });

type ListProps<Row> = Pick<
  LegendListProps<Row>,
  | "estimatedItemSize"
  | "extraData"
  | "getItemType"
  | "onScroll"
  | "onFirstVisibleItemChanged"
  | "maintainVisibleContentPosition"
>;

type Pagination = Pick<PagedQuery<unknown>["query"], "hasNextPage" | "isFetchingNextPage" | "fetchNextPage">;

interface Props<Row> extends ListProps<Row> {
  /** A paged query, or a plain one for a list that loads whole. */
  query: UseQueryResult & Partial<Pagination>;
  /** Usually the query's items; it may add headings or unsent entries. */
  rows: Row[];
  getRowKey(row: Row): string;
  /** A row re-renders when its object or `extraData` changes, not when this function does. */
  renderRow(row: Row, index: number): ReactNode;
  header?: ReactElement;
  empty: ReactElement;
  skeleton?: ReactNode;
  rowGap?: number;
  /** In a browser, draws the header and the first row in the first frame, and the other rows in the next. */
  showsFirstRowBeforeLayout?: boolean;
  ref?: Ref<LegendListRef>;
}

/** A virtualized list with page margins, endless scrolling, pull to refresh and every query state. */
export function PagedList<Row>({ showsFirstRowBeforeLayout, ...props }: Props<Row>): ReactNode {
  const { query, rows, getRowKey, renderRow, header, empty, skeleton, rowGap = spacing.md, ...listProps } = props;
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Fetching the next page would cancel a refetch in progress, and that one may be removing hidden items.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage?.({ cancelRefetch: false });
  }

  function renderFooter(): ReactNode {
    if (rows.length === 0) return null;
    if (query.isFetchingNextPage) return <ThreadLoader style={styles.loader} />;
    return query.hasNextPage && !isOffline && <Button label="Show more" variant="plain" onPress={loadNextPage} />;
  }

  return (
    <LegendList
      {...listProps}
      {...(showsFirstRowBeforeLayout && firstRowProps)}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => (
        <View style={[styles.inset, { paddingBottom: rowGap }]}>{renderRow(item, index)}</View>
      )}
      recycleItems={false}
      ListHeaderComponent={<View style={[styles.inset, styles.header]}>{header}</View>}
      ListEmptyComponent={
        <View style={styles.inset}>{query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}</View>
      }
      ListFooterComponent={<View style={[styles.inset, styles.footer]}>{renderFooter()}</View>}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1.5}
      {...keyboardProps}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !isOffline}
          onRefresh={() => void refresh()}
          tintColor={colors.thread}
          colors={[colors.thread]}
        />
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  inset: { paddingHorizontal: spacing.page },
  header: { paddingTop: spacing.sm },
  footer: { paddingBottom: layout.floatingButtonClearance },
  loader: { alignSelf: "center" },
});
