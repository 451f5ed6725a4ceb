// Proposes a sulfa in a group: who is in it, how often, in what order, and how much.
import { useState, type ReactNode } from 'react';
import { checkMembers, MAX_SULFA_MEMBERS, PERIODS, type Period } from '@domain/sulfa/sulfa';
import { PagesFooter } from '@/components/PagesFooter';
import { PersonName } from '@/components/people/PersonName';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PillChoice } from '@/components/ui/PillChoice';
import { RowCard } from '@/components/ui/RowCard';
import { Scroller } from '@/components/ui/Scroller';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { AmountForm } from '@/components/wallet/AmountForm';
import { useMe } from '@/hooks/account/useMe';
import { useMemberIds } from '@/hooks/groups/useMemberIds';
import { usePerson } from '@/hooks/people/usePerson';
import { useAskInChat } from '@/hooks/wallet/useAskInChat';
import { isolate } from '@/i18n/bidi';
import { describePayout } from '@/i18n/describeSulfa';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { PayersRow } from '../chatMoney/PayersRow';

const ORDERS = ['drawn', 'chosen'] as const;

function OrderRow({
  userId,
  turn,
  onRaise,
}: {
  userId: string;
  turn: number;
  onRaise(): void;
}): ReactNode {
  const { t, format } = useLocale();
  const person = usePerson(userId);
  return (
    <RowCard
      testID="turn"
      leading={
        <Text variant="cardTitle" tone="link">
          {format.digits(turn)}
        </Text>
      }
      action={
        turn > 1 && (
          <IconButton
            look="glass"
            icon="arrow-up"
            label={t('sulfa.earlier', { name: isolate(person?.displayName ?? '') })}
            onPress={onRaise}
          />
        )
      }
    >
      <PersonName person={person} />
    </RowCard>
  );
}

export function NewSulfaScreen({ navigation, route }: ScreenProps<'NewSulfa'>): ReactNode {
  const { chatId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { userId } = useMe();
  const sending = useAskInChat('sulfa.propose', () => navigation.popTo('Conversation', { chatId }));
  const roster = useMemberIds(chatId);
  const rosterIds = roster.items ?? [];
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [period, setPeriod] = useState<Period>('month');
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('drawn');
  const memberIds = chosenIds ?? (rosterIds.length > MAX_SULFA_MEMBERS ? [userId] : rosterIds);

  function raise(position: number): void {
    const raised = [...memberIds];
    raised.splice(position - 1, 0, ...raised.splice(position, 1));
    setChosenIds(raised);
  }

  return (
    <SubPage title={t('sulfa.new')}>
      <Scroller layout="rows">
        {roster.items && (
          <PayersRow
            label={t('sulfa.members')}
            limit={{ max: MAX_SULFA_MEMBERS, help: t('refusals.sulfa-size') }}
            memberIds={rosterIds}
            chosenIds={memberIds}
            onChoose={setChosenIds}
          />
        )}
        {!roster.items &&
          (roster.refusal ? <PagesFooter {...roster} /> : <SkeletonRows count={1} />)}
        <PillChoice
          fillsRow
          label={t('sulfa.order')}
          options={ORDERS}
          chosen={order}
          nameOf={(option) => t(`sulfa.orders.${option}`)}
          onChoose={setOrder}
        />
        {order === 'chosen' &&
          memberIds.map((id, position) => (
            <OrderRow key={id} userId={id} turn={position + 1} onRaise={() => raise(position)} />
          ))}
        <Card>
          <PillChoice
            fillsRow
            label={t('sulfa.period')}
            options={PERIODS}
            chosen={period}
            nameOf={(option) => t(`sulfa.periods.${option}`)}
            onChoose={setPeriod}
          />
          <AmountForm
            amountLabel={t('sulfa.amount')}
            hint={t('sulfa.newHelp')}
            workOut={(amountIqd) =>
              memberIds.length > 1 ? describePayout({ amountIqd, memberIds }, locale) : undefined
            }
            precheck={roster.items ? () => checkMembers(memberIds, userId) : undefined}
            isWaiting={!roster.items}
            asking={{ ...sending, label: t('sulfa.propose') }}
            onSubmit={({ amountIqd }) =>
              sending.run({ chatId, amountIqd, period, memberIds, isDrawn: order === 'drawn' })
            }
          />
        </Card>
      </Scroller>
    </SubPage>
  );
}
