// The Wallet tab: the balance, its actions, and the transactions by day.
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LedgerEntry } from '@domain/wallet/ledger';
import { PinLockNotice } from '@/components/account/PinLockNotice';
import { TabPage } from '@/components/TabPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SPACE } from '@/config/metrics';
import { useToday } from '@/hooks/useClock';
import { useStatement } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { BalanceCard } from './BalanceCard';
import { EntryRow } from './EntryRow';
import { PaymentNotice } from './PaymentNotice';
import { WalletActions } from './WalletActions';

function Overview(): ReactNode {
  return (
    <View style={styles.overview}>
      <BalanceCard />
      <PinLockNotice />
      <PaymentNotice />
      <WalletActions />
    </View>
  );
}

export function WalletScreen(): ReactNode {
  const { t, format } = useLocale();
  const today = useToday();
  const { statement, loadOlder } = useStatement();

  function dayLabelOf({ createdAt }: LedgerEntry, position: number): string | undefined {
    const above = statement?.entries[position - 1];
    return above && isSameDay(above.createdAt, createdAt)
      ? undefined
      : format.day(createdAt, today);
  }

  const noEntries = statement ? (
    <EmptyState
      icon="receipt-outline"
      title={t('wallet.emptyTitle')}
      help={t('wallet.emptyHelp')}
    />
  ) : (
    <SkeletonRows count={3} />
  );

  return (
    <TabPage title={t('wallet.tab')}>
      <CardList
        data={statement?.entries ?? []}
        keyExtractor={({ refId }) => refId}
        renderItem={({ item, index }) => (
          <EntryRow entry={item} dayLabel={dayLabelOf(item, index)} />
        )}
        onEndReached={loadOlder}
        ListHeaderComponent={Overview}
        ListEmptyComponent={noEntries}
        ListFooterComponent={
          statement?.hasOlder ? <SkeletonRows count={1} style={styles.more} /> : null
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.listGutter, paddingBottom: SPACE.snug },
  more: { paddingTop: SPACE.betweenRows },
});
