// The member's requests and collections, which stay here after their cards have gone.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  askedShares,
  checkDue,
  isOpen,
  kindOfBill,
  shareOf,
  sumOfShares,
  type StoredBill,
} from '@domain/wallet/bill';
import { LiveRows } from '@/components/LiveRows';
import { SubPage } from '@/components/SubPage';
import { Disc } from '@/components/ui/Disc';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import { useChat } from '@/hooks/chats/useChat';
import { usePerson } from '@/hooks/people/usePerson';
import { useToday } from '@/hooks/useClock';
import { useBills } from '@/hooks/wallet/useChatMoney';
import { isolate } from '@/i18n/bidi';
import { BILL_ICONS, nameOfBill } from '@/i18n/describeContent';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';
import { standingOf } from './billLooks';

function BillRow({ bill }: { bill: StoredBill }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { userId } = useMe();
  const { group, peerId } = useChat(bill.chatId);
  const isMine = bill.organiserId === userId;
  const other = usePerson(isMine ? peerId : bill.organiserId);
  const kind = kindOfBill(bill);
  const owed = isMine ? undefined : shareOf(bill, userId);
  const isDue = checkDue(bill, userId).ok;
  const name = other ? nameAndHandle(other) : isolate(group?.title ?? t('notices.someone'));

  return (
    <RowCard
      testID="bill"
      onPress={() => navigation.navigate('Bill', { bill })}
      leading={<Disc icon={BILL_ICONS[kind]} size={44} isBlue={isOpen(bill)} />}
      trailing={
        <View>
          <Text variant="title" align="end">
            {format.dinars(owed?.amountIqd ?? sumOfShares(askedShares(bill)))}
          </Text>
          <Text variant="caption" tone="secondary" align="end">
            {format.brief(bill.createdAt, today)}
          </Text>
        </View>
      }
    >
      <Text variant="title" numberOfLines={1}>
        {bill.note || nameOfBill(bill, locale)}
      </Text>
      <Text variant="subtitle" tone="secondary">
        {t(isMine ? 'bills.askedOf' : 'bills.askedBy', { name })}
      </Text>
      <Text variant="label" tone={isDue ? 'warning' : 'secondary'}>
        {isDue ? t('bills.yourTurn') : standingOf(bill, locale).text}
      </Text>
    </RowCard>
  );
}

export function BillListScreen(): ReactNode {
  const { t } = useLocale();
  const { bills, loadOlder } = useBills();
  return (
    <SubPage title={t('bills.list')}>
      <LiveRows
        items={bills}
        keyOf={({ id }) => id}
        renderItem={(bill) => <BillRow bill={bill} />}
        empty={{
          icon: 'receipt-outline',
          title: t('bills.emptyTitle'),
          help: t('bills.emptyHelp'),
        }}
        loadOlder={loadOlder}
      />
    </SubPage>
  );
}
