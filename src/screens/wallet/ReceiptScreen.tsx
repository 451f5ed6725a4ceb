// The receipt of a past transaction, from which a payment can be returned or asked back.
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  isPaidToMember,
  isReturnable,
  isTopUpFromFloat,
  type LedgerEntry,
} from '@domain/wallet/ledger';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Scroller } from '@/components/ui/Scroller';
import { WaitingRows } from '@/components/WaitingRows';
import { ConfirmPaymentSheet } from '@/components/wallet/ConfirmPaymentSheet';
import { useCounterparty } from '@/hooks/wallet/useCounterparty';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useChatMoney, useLiveEntry } from '@/hooks/wallet/useChatMoney';
import { usePrecheck } from '@/hooks/wallet/usePrecheck';
import { nameAndHandle } from '@/i18n/describePerson';
import { describeReturned } from '@/i18n/describeReceipt';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { AskToReverse } from '../agents/AskToReverse';
import { ReceiptCard } from './ReceiptCard';
import { Recourse } from './Recourse';

/** Around the receipt: a request for it goes above, and the plain way to return it below. */
function Returnable({ entry, children }: PropsWithChildren<{ entry: LedgerEntry }>): ReactNode {
  const navigation = useNavigation<ScreenProps<'Receipt'>['navigation']>();
  const { t } = useLocale();
  const { returnPayment, approveReversal } = useChatMoney();
  const isTopUp = entry.type === 'topup';
  const precheck = usePrecheck();
  const payer = useCounterparty(entry);
  const declineReturn = useRequest(isTopUp ? 'wallet.declineReversal' : 'wallet.declineReturn');
  const declining = useAction(() => declineReturn({ refId: entry.refId }), {
    refusal: useToaster().explain,
  });
  const [isConfirming, setConfirming] = useState(false);
  if (!payer || payer.isDeleted) return children;

  const details = { payeeId: payer.id, amountIqd: entry.amountIqd };
  const isAsked = entry.returnRequest === 'asked';
  const kind = isTopUp ? 'reversal' : 'return';
  const giveBack = isTopUp ? approveReversal : returnPayment;
  const returning = { label: t(`wallet.confirm.${kind}.act`), onPress: () => setConfirming(true) };
  return (
    <>
      {isReturnable(entry) && isAsked && (
        <Notice
          icon="arrow-undo"
          tone="warning"
          text={t(isTopUp ? 'remedies.askedOfYou' : 'recourse.askedOfYou', {
            name: nameAndHandle(payer),
          })}
        >
          <Pill
            label={t('bills.decline.label')}
            isBusy={declining.isBusy}
            onPress={declining.run}
          />
          <Pill isBlue {...returning} />
        </Notice>
      )}
      {children}
      {isReturnable(entry) && !isAsked && <Button look="secondary" {...returning} />}
      {isConfirming && (
        <ConfirmPaymentSheet
          kind={kind}
          isChecked={isAsked && !isTopUp}
          person={payer}
          amountIqd={entry.amountIqd}
          foreseen={isTopUp ? undefined : precheck({ kind: 'transfer', note: '', ...details })}
          onPin={(pin) =>
            giveBack({ refId: entry.refId, isNameOnly: entry.isNameOnly, ...details }, pin)
          }
          onSent={() => navigation.replace('Payment')}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

function ReturnState({ entry }: { entry: LedgerEntry }): ReactNode {
  const { type, isReturned, returnRequest } = entry;
  const locale = useLocale();
  const { t } = locale;
  if (isReturned) return <Notice icon="arrow-undo" text={describeReturned(entry, locale)} />;
  if (isTopUpFromFloat(entry) && returnRequest) {
    return <Notice icon="arrow-undo" tone="warning" text={t(`remedies.${returnRequest}`)} />;
  }
  if (type === 'transferOut' && returnRequest) {
    return <Notice icon="arrow-undo" tone="warning" text={t(`recourse.${returnRequest}`)} />;
  }
  return (
    returnRequest === 'declined' && (
      <Notice icon="close-circle-outline" text={t('recourse.youDeclined')} />
    )
  );
}

export function ReceiptScreen({ route: { params } }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useLocale();
  const [refId, opened] = 'entry' in params ? [params.entry.refId, params.entry] : [params.refId];
  const entry = useLiveEntry(refId) ?? opened;
  return (
    <SubPage title={t('wallet.receipt')}>
      <Scroller layout="form">
        {entry && <ReturnState entry={entry} />}
        {entry ? (
          <Returnable entry={entry}>
            <ReceiptCard entry={entry} />
          </Returnable>
        ) : (
          <WaitingRows />
        )}
        {entry && isPaidToMember(entry) && <Recourse entry={entry} />}
        {entry && isTopUpFromFloat(entry) && <AskToReverse entry={entry} />}
      </Scroller>
    </SubPage>
  );
}
