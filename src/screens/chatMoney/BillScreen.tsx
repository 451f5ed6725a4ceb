// One bill in full: every share, and what the member can do about it.
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyChange,
  checkDue,
  isOpen,
  kindOfBill,
  type Bill,
  type Share,
} from '@domain/wallet/bill';
import { LinkedAvatar } from '@/components/people/LinkedAvatar';
import { PersonName } from '@/components/people/PersonName';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { Pill } from '@/components/ui/Pill';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { WrittenText } from '@/components/ui/WrittenText';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useBillChange, useLiveBill } from '@/hooks/wallet/useChatMoney';
import { handleOf } from '@/i18n/bidi';
import { nameOfBill } from '@/i18n/describeContent';
import { nameAndHandle } from '@/i18n/describePerson';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { RoundActions } from '../sulfa/RoundActions';
import { headlineOf, SHARE_LOOKS, standingOf } from './billLooks';
import { BillProgress } from './BillProgress';
import { BillPrompt, type BillAnswer } from './BillPrompt';
import { CardLine } from './CardFace';

const ShareRow = memo(function ShareRow({
  bill,
  share: { userId, amountIqd, state },
}: {
  bill: Bill;
  share: Share;
}): ReactNode {
  const { t, format } = useLocale();
  const person = usePerson(userId);
  const cash = { kind: 'cash', userId, isPaid: state !== 'cash' } as const;
  const marking = useBillChange(bill.id, cash);
  const mayMark = applyChange(bill, useMe().userId, cash).ok;
  return (
    <View testID="share">
      <RowCard
        leading={<LinkedAvatar userId={userId} profile={person} size={44} />}
        action={
          mayMark && (
            <Pill
              label={t(cash.isPaid ? 'bills.markCash' : 'bills.undoCash')}
              isBusy={marking.isBusy}
              onPress={marking.run}
            />
          )
        }
      >
        <PersonName person={person} />
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {handleOf(person?.username ?? '')}
        </Text>
        <Text variant="subtitle" tone="secondary">
          {format.dinars(amountIqd)}
        </Text>
        <Text variant="label" tone={SHARE_LOOKS[state].tone}>
          {t(state === 'own' && bill.sulfaId ? 'sulfa.receives' : `bills.states.${state}`)}
        </Text>
      </RowCard>
    </View>
  );
});

export function BillScreen({ route }: ScreenProps<'Bill'>): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { userId } = useMe();
  const bill = useLiveBill(route.params.bill);
  const organiser = usePerson(bill.organiserId);
  const [answer, setAnswer] = useState<BillAnswer['kind'] | null>(null);
  const kind = kindOfBill(bill);
  const headline = headlineOf(bill, userId, locale);
  const due = checkDue(bill, userId);

  const summary = (
    <Card>
      <View>
        <Text variant="label" tone="secondary">
          {headline.title}
        </Text>
        <Text variant="amount" maxFontSizeMultiplier={1.2}>
          {format.dinars(headline.amountIqd)}
        </Text>
        {bill.note !== '' && <WrittenText text={bill.note} />}
        <Text variant="subtitle" tone="secondary">
          {t(bill.sulfaId ? 'sulfa.paidTo' : 'bills.askedBy', { name: nameAndHandle(organiser) })}
        </Text>
      </View>
      <CardLine {...standingOf(bill, locale)} />
      {kind === 'collection' && <BillProgress bill={bill} />}
      {due.ok && (
        <Button
          label={t('bills.payAmount', { amount: format.dinars(due.value.amountIqd) })}
          onPress={() => setAnswer('pay')}
        />
      )}
      {due.ok && applyChange(bill, userId, { kind: 'decline' }).ok && (
        <Button
          look="secondary"
          label={t('bills.decline.label')}
          onPress={() => setAnswer('decline')}
        />
      )}
      {bill.sulfaId !== undefined && <RoundActions bill={bill} sulfaId={bill.sulfaId} />}
      {isOpen(bill) && applyChange(bill, userId, { kind: 'close' }).ok && (
        <Button
          look="secondary"
          label={t(`bills.${kind}.close.label`)}
          onPress={() => setAnswer('close')}
        />
      )}
    </Card>
  );

  return (
    <SubPage title={nameOfBill(bill, locale)}>
      <CardList
        data={bill.shares}
        keyExtractor={(share) => share.userId}
        renderItem={({ item }) => <ShareRow key={item.userId} bill={bill} share={item} />}
        ListHeaderComponent={summary}
        ListHeaderComponentStyle={styles.summary}
      />
      {answer && <BillPrompt bill={bill} kind={answer} onClose={() => setAnswer(null)} />}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 6, paddingBottom: SPACE.betweenRows },
});
