// A request or a collection in a chat, with what the member can do about it.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  askedShares,
  checkDue,
  isCovered,
  isOpen,
  kindOfBill,
  type Bill,
} from '@domain/wallet/bill';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { BILL_ICONS } from '@/i18n/describeContent';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';
import { useConversationControls } from '../chats/conversationContext';
import { headlineOf, standingOf } from './billLooks';
import { BillProgress } from './BillProgress';
import { CardFace, CardLine } from './CardFace';
import { CardPeople } from './CardPeople';
import { GoldButton } from './GoldButton';

function Actions({ bill }: { bill: Bill }): ReactNode {
  const { t, format } = useLocale();
  const { userId } = useMe();
  const { answerBill } = useConversationControls();
  const due = checkDue(bill, userId);
  const pay = (): void => answerBill({ bill, kind: 'pay' });

  if (kindOfBill(bill) === 'collection') {
    if (!due.ok) return null;
    return (
      <GoldButton
        label={t('bills.payAmount', { amount: format.dinars(due.value.amountIqd) })}
        onPress={pay}
      />
    );
  }
  if (!isOpen(bill)) return null;
  if (!due.ok) {
    return (
      <Button
        look="secondary"
        label={t('bills.request.close.label')}
        onPress={() => answerBill({ bill, kind: 'close' })}
      />
    );
  }
  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <Button
          look="secondary"
          label={t('bills.decline.label')}
          onPress={() => answerBill({ bill, kind: 'decline' })}
        />
      </View>
      <View style={styles.half}>
        <GoldButton label={t('bills.pay')} onPress={pay} />
      </View>
    </View>
  );
}

export function BillCard({ bill }: { bill: Bill }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const kind = kindOfBill(bill);
  const me = useMe();
  const organiser = usePerson(bill.organiserId);
  const payers = askedShares(bill)
    .filter(isCovered)
    .map(({ userId, state }) => ({ userId, remark: t(`bills.states.${state}`) }));
  return (
    <View style={styles.card}>
      <CardFace
        messageId={bill.id}
        icon={BILL_ICONS[kind]}
        {...headlineOf(bill, me.userId, locale)}
        words={bill.note}
        onPress={() => navigation.navigate('Bill', { bill })}
      >
        {bill.organiserId !== me.userId && (
          <CardLine
            icon="person-outline"
            text={t(bill.sulfaId ? 'sulfa.paidTo' : 'bills.askedBy', {
              name: nameAndHandle(organiser),
            })}
          />
        )}
        <CardLine {...standingOf(bill, locale)} />
        {kind === 'collection' && (
          <>
            <BillProgress bill={bill} />
            <CardPeople people={payers} />
          </>
        )}
      </CardFace>
      <Actions bill={bill} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.snug },
  pair: { flexDirection: 'row', gap: SPACE.snug },
  half: { flex: 1 },
});
