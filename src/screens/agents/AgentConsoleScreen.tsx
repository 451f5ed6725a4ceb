// An agent's float, the way to serve the next member, and the Baghdad day's transactions.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { PinLockNotice } from '@/components/account/PinLockNotice';
import { LiveRows } from '@/components/LiveRows';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { AmountCard } from '@/components/wallet/AmountCard';
import { EntryRow } from '@/components/wallet/EntryRow';
import { OperatorStopNotice } from '@/components/wallet/OperatorStopNotice';
import { PaymentNotice } from '@/components/wallet/PaymentNotice';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useFloatDay, useFloatIqd } from '@/hooks/agents/useCounter';
import { useBaghdadToday } from '@/hooks/useClock';
import { useCanMoveMoney, usePayment } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { TwoFactorGate } from '../account/TwoFactorGate';
import { FreezeNotice } from '../wallet/WalletNotices';
import { DayCard } from './DayCard';

// A day is named by its noon, which has the same date on a phone set to a neighbour's time zone.
const NOON_MS = 12 * HOUR_MS;

export function AgentConsoleScreen({ navigation }: ScreenProps<'AgentConsole'>): ReactNode {
  const { t, format } = useLocale();
  const { account } = useMe();
  const isAgent = account?.role === 'agent';
  const canMoveMoney = useCanMoveMoney();
  const { payment } = usePayment();
  const today = useBaghdadToday();
  const [daysAgo, setDaysAgo] = useState(0);
  const startsAt = today - daysAgo * DAY_MS;
  const day = useFloatDay(startsAt);

  const head = (
    <View style={styles.head}>
      <AmountCard testID="float" label={t('agents.float')} amountIqd={useFloatIqd()} />
      <PinLockNotice />
      <OperatorStopNotice />
      <FreezeNotice />
      <PaymentNotice />
      {isAgent ? (
        <Button
          label={t('agents.serve')}
          disabled={!canMoveMoney}
          onPress={() => navigation.navigate(payment ? 'Payment' : 'ServeMember')}
        />
      ) : (
        <Notice icon="storefront-outline" text={t('agents.retired')} />
      )}
      <DayCard
        title={format.day(startsAt + NOON_MS, today + NOON_MS)}
        day={day}
        isToday={daysAgo === 0}
        onStep={(days) => setDaysAgo(daysAgo - days)}
      />
    </View>
  );

  const statement = (
    <IconButton
      icon="document-text-outline"
      label={t('statement.titles.float')}
      onPress={() => navigation.navigate('Statement', { kind: 'float' })}
    />
  );

  return (
    <SubPage title={t('agents.console')} button={account?.twoFactorEnabled && statement}>
      <TwoFactorGate>
        <LiveRows
          header={head}
          items={day?.entries}
          keyOf={({ refId }) => refId}
          renderItem={(entry) => <EntryRow entry={entry} />}
          empty={{
            icon: 'receipt-outline',
            title: t('agents.quietDayTitle'),
            help: t('agents.quietDayHelp'),
          }}
        />
      </TwoFactorGate>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.listGutter, paddingTop: 6, paddingBottom: SPACE.betweenRows },
});
