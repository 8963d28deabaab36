import type { Transaction } from '@loupe/domain/wallet/schemas';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { PagedList } from '@/components/ui/paged-list';
import { Column } from '@/components/ui/stack';
import { colors, radii, spacing } from '@/constants/theme';
import { useRefreshWallet } from '@/data/wallet';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { EarningSheet } from './earning-sheet';
import { StaleAmountsNotice } from './stale-amounts-notice';
import type { TransactionRowProps } from './transaction-row';

type TransactionListProps = {
  query: UseInfiniteQueryResult<Transaction[]>;
  header: ReactElement;
  emptyState: ReactElement;
  RowComponent: ComponentType<TransactionRowProps>;
};

/** Virtualized rows that read as one card. Each opens the earning or withdrawal that explains it. */
export function TransactionList({ query, header, emptyState, RowComponent }: TransactionListProps) {
  const [openId, setOpenId] = useState<string | null>(null);
  const refreshControl = useRefreshControl(useRefreshWallet());
  // An earning's row includes its commission.
  const transactions = query.data?.filter(({ type }) => type !== 'commission') ?? [];
  const openedTransaction = transactions.find(({ id }) => id === openId);

  function openTransaction({ id, withdrawalId }: Transaction) {
    if (withdrawalId) router.navigate(`/wallet/withdrawals/${withdrawalId}`);
    else setOpenId(id);
  }

  return (
    <>
      <PagedList
        query={query}
        data={transactions}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === transactions.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            <RowComponent transaction={item} onPress={() => openTransaction(item)} />
          </View>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column gap="md">
            <StaleAmountsNotice isListStale={query.isRefetchError} />
            {header}
          </Column>
        }
        ListHeaderComponentStyle={styles.header}
        emptyState={emptyState}
        skeleton={['list']}
        refreshControl={refreshControl}
      />
      {openedTransaction && (
        <EarningSheet transaction={openedTransaction} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
