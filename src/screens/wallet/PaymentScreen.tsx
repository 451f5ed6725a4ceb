// How the payment just made has ended: its receipt, a refusal, or "Checking" until that is known.
import { useEffect, type ReactNode } from 'react';
import { isPaidToMember, isTopUpFromFloat } from '@domain/wallet/ledger';
import { SubPage } from '@/components/SubPage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { Spinner } from '@/components/ui/Spinner';
import { usePerson } from '@/hooks/people/usePerson';
import { useDevice } from '@/hooks/useDevice';
import { usePayment } from '@/hooks/wallet/useWallet';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import type { Payment, PaymentIntent } from '@/stores/walletStore';
import type { ScreenProps } from '@/types/routes';
import { AskToReverse } from '../agents/AskToReverse';
import { PaymentVerdict } from './PaymentVerdict';
import { ReceiptCard } from './ReceiptCard';
import { Recourse } from './Recourse';

function Checking({ kind, amountIqd, counterpartyId }: PaymentIntent): ReactNode {
  const { t, format } = useLocale();
  const help = t(`wallet.checkingHelp.${kind === 'gift' ? 'transfer' : kind}`, {
    amount: format.dinars(amountIqd),
    name: isolate(usePerson(counterpartyId)?.displayName ?? ''),
  });
  return (
    <EmptyState icon="hourglass-outline" title={t('wallet.checking')} help={help}>
      <Spinner />
    </EmptyState>
  );
}

function PaymentOutcome({ intent, outcome }: Payment): ReactNode {
  const { t } = useLocale();
  if (!outcome) return <Checking {...intent} />;
  if (outcome.ok && intent.kind === 'eidiya') {
    return (
      <EmptyState icon="moon-outline" title={t('eidiya.sentTitle')} help={t('eidiya.sentHelp')} />
    );
  }
  const entry = outcome.ok && 'refId' in outcome.value ? outcome.value : null;
  return (
    <>
      {(entry || !outcome.ok) && <PaymentVerdict intent={intent} outcome={outcome} />}
      {entry && <ReceiptCard entry={entry} isBrief />}
    </>
  );
}

export function PaymentScreen({ navigation }: ScreenProps<'Payment'>): ReactNode {
  const { t } = useLocale();
  const { vibrate } = useDevice();
  const { payment, acknowledge, noteShown } = usePayment();
  const outcome = payment?.outcome;
  const isPaid = outcome?.ok;
  const entry = outcome?.ok && 'refId' in outcome.value ? outcome.value : null;

  useEffect(() => acknowledge, [acknowledge]);
  useEffect(() => {
    if (isPaid === undefined) return;
    vibrate(isPaid ? 'success' : 'error');
    noteShown();
  }, [isPaid, noteShown, vibrate]);
  useEffect(() => {
    if (outcome?.ok && 'code' in outcome.value)
      navigation.replace('Withdrawal', { hold: outcome.value });
  }, [navigation, outcome]);

  return (
    <SubPage title={t(isPaid ? 'wallet.receipt' : 'wallet.payment')}>
      <Scroller layout="form">
        {payment && <PaymentOutcome {...payment} />}
        {outcome && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
        {entry && isPaidToMember(entry) && payment?.intent.kind === 'transfer' && (
          <Recourse entry={entry} />
        )}
        {entry && isTopUpFromFloat(entry) && (
          <AskToReverse entry={entry} onAsked={() => navigation.replace('Receipt', { entry })} />
        )}
      </Scroller>
    </SubPage>
  );
}
