// Starts a collection in a group: who pays, and an amount each or a total to split.
import { useState, type ReactNode } from 'react';
import type { Result } from '@domain/result';
import { parseAmount, readDinars } from '@domain/wallet/amount';
import {
  divide,
  MAX_BILL_SHARES,
  SPLITS,
  sumOfShares,
  type Share,
  type Split,
} from '@domain/wallet/bill';
import { PagesFooter } from '@/components/PagesFooter';
import { SubPage } from '@/components/SubPage';
import { Card } from '@/components/ui/Card';
import { PillChoice } from '@/components/ui/PillChoice';
import { Scroller } from '@/components/ui/Scroller';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { AmountForm } from '@/components/wallet/AmountForm';
import { useMe } from '@/hooks/account/useMe';
import { useMemberIds } from '@/hooks/groups/useMemberIds';
import { useAskInChat } from '@/hooks/wallet/useAskInChat';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { PayersRow } from './PayersRow';

// A large group takes seconds to read on a slow link, so the amount can be typed meanwhile.
function CollectForm({ chatId, onSent }: { chatId: string; onSent(): void }): ReactNode {
  const { t, format } = useLocale();
  const sending = useAskInChat('wallet.sendBill', onSent);
  const roster = useMemberIds(chatId);
  const memberIds = roster.items ?? [];
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const userIds = chosenIds ?? (memberIds.length > MAX_BILL_SHARES ? [] : memberIds);
  const [split, setSplit] = useState<Split>('each');
  const { userId } = useMe();
  const sharesOf = (amountIqd: number): Result<Share[]> =>
    divide({ userIds, split, amountIqd }, userId);

  function workOut(amountIqd: number): string | undefined {
    const shares = sharesOf(amountIqd);
    if (!shares.ok) return undefined;
    if (split === 'each')
      return t('bills.inAll', { amount: format.dinars(sumOfShares(shares.value)) });
    const amount = format.dinars(Math.floor(amountIqd / userIds.length));
    return t(amountIqd % userIds.length === 0 ? 'bills.each' : 'bills.eachOrMore', { amount });
  }

  return (
    <>
      {roster.items && (
        <PayersRow
          label={t('bills.whoPays')}
          limit={{ max: MAX_BILL_SHARES, help: t('refusals.bill-too-many') }}
          memberIds={memberIds}
          chosenIds={userIds}
          onChoose={setChosenIds}
        />
      )}
      {!roster.items && (roster.refusal ? <PagesFooter {...roster} /> : <SkeletonRows count={1} />)}
      <Card>
        <PillChoice
          fillsRow
          label={t('bills.split')}
          options={SPLITS}
          chosen={split}
          nameOf={(option) => t(`bills.splits.${option}`)}
          onChoose={setSplit}
        />
        <AmountForm
          hasNote
          parse={split === 'total' ? readDinars : parseAmount}
          hint={userIds.includes(userId) ? t('bills.ownShareHelp') : undefined}
          workOut={workOut}
          precheck={roster.items ? sharesOf : undefined}
          isWaiting={!roster.items}
          asking={{ ...sending, label: t('bills.collection.send') }}
          onSubmit={({ amountIqd, note }) =>
            sending.run({ chatId, note, terms: { userIds, split, amountIqd } })
          }
        />
      </Card>
    </>
  );
}

export function CollectScreen({ navigation, route }: ScreenProps<'Collect'>): ReactNode {
  const { chatId } = route.params;
  const { t } = useLocale();
  return (
    <SubPage title={t('bills.collection.title')}>
      <Scroller layout="rows">
        <CollectForm chatId={chatId} onSent={() => navigation.popTo('Conversation', { chatId })} />
      </Scroller>
    </SubPage>
  );
}
