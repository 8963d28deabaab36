import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { NextPageLoader } from './next-page-loader';
import { QueryFallback } from './query-view';
import { RecyclingList } from './recycling-list';
import type { SkeletonLayout } from './skeleton';

// By default FlashList keeps the first visible row in place, which hides a row inserted above it.
const POSITION_OPTIONS = { disabled: true };

type PagedListProps<Item> = FlashListProps<Item> & {
  query: UseInfiniteQueryResult;
  /** Shown when the query has loaded and `data` is empty. */
  emptyState: ReactElement;
  skeleton?: SkeletonLayout;
};

/**
 * A virtualized list that loads the next page of `query` as it scrolls. Rows are recycled, so a row
 * that has its own state needs a `key`.
 */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, emptyState, skeleton, ...listProps } = props;
  const { error, hasNextPage } = query;
  const rowCount = props.data?.length ?? 0;
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number | null>(null);
  const needsNextPage = hasNextPage && rowCountAtEnd === rowCount;

  return (
    <RecyclingList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={
        query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : emptyState
      }
      ListFooterComponent={needsNextPage ? <NextPageLoader query={query} error={error} /> : null}
      ListFooterComponentStyle={styles.footer}
      onEndReached={() => hasNextPage && setRowCountAtEnd(rowCount)}
      onEndReachedThreshold={1.5}
      refreshControl={useRefreshControl(query.refetch)}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.xl, paddingHorizontal: spacing.gutter },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
