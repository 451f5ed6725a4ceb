// One sulfa in full: its terms, each member's turn and record, and what the member can do about it.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isComplete } from '@domain/sulfa/rounds';
import type { Sulfa } from '@domain/sulfa/sulfa';
import type { Instant } from '@domain/time';
import { checkDue, type Bill } from '@domain/wallet/bill';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Scroller } from '@/components/ui/Scroller';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { WaitingRows } from '@/components/WaitingRows';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useLiveSulfa, useSulfaBills } from '@/hooks/wallet/useSulfa';
import { isolate } from '@/i18n/bidi';
import { describePayout, standingOfSulfa } from '@/i18n/describeSulfa';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { BillPrompt } from '../chatMoney/BillPrompt';
import { CardLine } from '../chatMoney/CardFace';
import { Acceptance, EndButton } from './SulfaAnswers';
import { SulfaDebts } from './SulfaDebts';
import { TurnRow } from './TurnRow';

function PayButton({
  bill,
  amountIqd,
  onPress,
}: {
  bill: Bill;
  amountIqd: number;
  onPress(): void;
}): ReactNode {
  const { t, format } = useLocale();
  const name = isolate(usePerson(bill.organiserId)?.displayName ?? '…');
  return (
    <Button label={t('sulfa.pay', { amount: format.dinars(amountIqd), name })} onPress={onPress} />
  );
}

function SulfaBody({ sulfa, startedAt }: { sulfa: Sulfa; startedAt: Instant | null }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { userId } = useMe();
  const bills = useSulfaBills(sulfa.id);
  const ender = usePerson(sulfa.endedById);
  const [toPay, setToPay] = useState<Bill | null>(null);
  const { amountIqd, isDrawn, memberIds, state } = sulfa;
  // The rest of the group sees the turns, but not the record.
  const record = memberIds.includes(userId) ? bills : undefined;
  const drawn = state === 'proposed' ? 'toBeDrawn' : 'drawn';

  return (
    <>
      <Card>
        <View>
          <Text variant="label" tone="secondary">
            {t(`sulfa.titles.${sulfa.period}`)}
          </Text>
          <Text variant="amount" maxFontSizeMultiplier={1.2}>
            {format.dinars(amountIqd)}
          </Text>
          <Text variant="subtitle" tone="secondary">
            {describePayout(sulfa, locale)}
          </Text>
        </View>
        {record && isComplete(sulfa, record) ? (
          <CardLine icon="checkmark-circle" text={t('sulfa.states.complete')} />
        ) : (
          <CardLine {...standingOfSulfa(sulfa, locale)} />
        )}
        {ender && (
          <CardLine
            icon="person-outline"
            text={t('sulfa.endedBy', { name: isolate(ender.displayName) })}
          />
        )}
        <Acceptance sulfa={sulfa} />
        {record
          ?.filter((bill) => checkDue(bill, userId).ok)
          .map((bill) => (
            <PayButton
              key={bill.id}
              bill={bill}
              amountIqd={amountIqd}
              onPress={() => setToPay(bill)}
            />
          ))}
      </Card>
      {state === 'stopped' && record && <SulfaDebts bills={record} />}
      <SectionLabel>
        {t(state === 'cancelled' ? 'sulfa.members' : `sulfa.turns.${isDrawn ? drawn : 'chosen'}`)}
      </SectionLabel>
      {memberIds.map((memberId) => (
        <TurnRow
          key={memberId}
          sulfa={sulfa}
          startedAt={startedAt}
          bills={record}
          memberId={memberId}
        />
      ))}
      <EndButton sulfa={sulfa} />
      {toPay && <BillPrompt bill={toPay} kind="pay" onClose={() => setToPay(null)} />}
    </>
  );
}

export function SulfaScreen({ route: { params } }: ScreenProps<'Sulfa'>): ReactNode {
  const { t } = useLocale();
  const live = useLiveSulfa(params.sulfaId);
  const sulfa = live ?? params.card;
  return (
    <SubPage title={t('sulfa.name')}>
      <Scroller layout="rows">
        {sulfa ? (
          <SulfaBody key={sulfa.id} sulfa={sulfa} startedAt={live?.startedAt ?? null} />
        ) : (
          <WaitingRows />
        )}
      </Scroller>
    </SubPage>
  );
}
