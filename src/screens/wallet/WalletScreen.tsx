// The Wallet tab: the balance, its actions, what is pending, and the transactions by day.
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENTRY_FILTERS } from '@domain/wallet/ledger';
import { PinLockNotice } from '@/components/account/PinLockNotice';
import { AgentConsoleRow } from '@/components/agents/AgentConsoleRow';
import { TabPage } from '@/components/TabPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { MoreRows } from '@/components/ui/MoreRows';
import { PillChoice } from '@/components/ui/PillChoice';
import { SettingRow } from '@/components/ui/SettingRow';
import { WaitingRows } from '@/components/WaitingRows';
import { EntryRow } from '@/components/wallet/EntryRow';
import { OperatorStopNotice } from '@/components/wallet/OperatorStopNotice';
import { SPACE } from '@/config/metrics';
import { useToday } from '@/hooks/useClock';
import { useWithdrawals } from '@/hooks/wallet/useHolds';
import { useStatement } from '@/hooks/wallet/useStatement';
import { dayLabelOf } from '@/i18n/describeStatement';
import { useLocale } from '@/i18n/locale';
import { ChatMoneyRows } from '../chatMoney/ChatMoneyRows';
import { BalanceCard } from './BalanceCard';
import { HoldRow } from './HoldRow';
import { WalletActions } from './WalletActions';
import { WalletButtons } from './WalletButtons';
import { FreezeNotice, WalletAdvice } from './WalletNotices';

const FILTERS = ['all', ...ENTRY_FILTERS] as const;
type Filter = (typeof FILTERS)[number];

/** `children` close the overview, just above the transactions. */
function Overview({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { pending } = useWithdrawals();
  return (
    <View style={styles.overview}>
      <AgentConsoleRow />
      <BalanceCard />
      <PinLockNotice />
      <OperatorStopNotice />
      <FreezeNotice />
      <WalletActions />
      <WalletAdvice />
      {pending.map((hold) => (
        <HoldRow key={hold.id} hold={hold} />
      ))}
      <ChatMoneyRows />
      <SettingRow
        icon="book-outline"
        label={t('till.tools')}
        onPress={() => navigation.navigate('MoneyTools')}
      />
      {children}
    </View>
  );
}

export function WalletScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const [filter, setFilter] = useState<Filter>('all');
  const { statement, loadOlder } = useStatement(filter);
  const entries = statement?.entries ?? [];

  const filters = (filter !== 'all' || entries.length > 0) && (
    <PillChoice
      label={t('wallet.filter')}
      options={FILTERS}
      chosen={filter}
      nameOf={(option) => t(`wallet.filters.${option}`)}
      onChoose={setFilter}
    />
  );
  const noEntries = (
    <EmptyState
      icon="receipt-outline"
      title={t('wallet.emptyTitle')}
      help={t(filter === 'all' ? 'wallet.emptyHelp' : 'wallet.emptyFilterHelp')}
    />
  );

  return (
    <TabPage title={t('wallet.tab')} buttons={<WalletButtons />}>
      <CardList
        data={entries}
        keyExtractor={({ refId }) => refId}
        renderItem={({ item, index }) => (
          <EntryRow entry={item} dayLabel={dayLabelOf(item, entries[index - 1], today, locale)} />
        )}
        onEndReached={loadOlder}
        ListHeaderComponent={<Overview>{filters}</Overview>}
        ListEmptyComponent={statement?.hasOlder === false ? noEntries : WaitingRows}
        ListFooterComponent={statement?.hasOlder && entries.length > 0 ? MoreRows : null}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.listGutter },
});
