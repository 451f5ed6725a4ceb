// How the payment just made has ended: its receipt, a refusal, or "Checking" until that is known.
import { useEffect, type ReactNode } from 'react';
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
import { CounterVerdict } from './CounterVerdict';
import { ReceiptCard } from './ReceiptCard';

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
  const { t, explain } = useLocale();
  const { kind, amountIqd } = intent;
  if (!outcome) return <Checking {...intent} />;

  const isAtCounter = kind === 'topUp' || kind === 'cashOut';
  return (
    <>
      {isAtCounter && <CounterVerdict kind={kind} amountIqd={amountIqd} outcome={outcome} />}
      {outcome.ok && 'refId' in outcome.value && (
        <ReceiptCard entry={outcome.value} isBrief={isAtCounter} />
      )}
      {outcome.ok && kind === 'eidiya' && (
        <EmptyState icon="moon-outline" title={t('eidiya.sentTitle')} help={t('eidiya.sentHelp')} />
      )}
      {!outcome.ok && !isAtCounter && (
        <EmptyState
          icon="close-circle-outline"
          title={t('wallet.notSent')}
          help={explain(outcome)}
        />
      )}
    </>
  );
}

export function PaymentScreen({ navigation }: ScreenProps<'Payment'>): ReactNode {
  const { t } = useLocale();
  const { vibrate } = useDevice();
  const { payment, acknowledge } = usePayment();
  const outcome = payment?.outcome;
  const isPaid = outcome?.ok;

  useEffect(() => acknowledge, [acknowledge]);
  useEffect(() => {
    if (isPaid !== undefined) vibrate(isPaid ? 'success' : 'error');
  }, [isPaid, vibrate]);
  useEffect(() => {
    if (outcome?.ok && 'code' in outcome.value)
      navigation.replace('Withdrawal', { hold: outcome.value });
  }, [navigation, outcome]);

  return (
    <SubPage title={t(isPaid ? 'wallet.receipt' : 'wallet.payment')}>
      <Scroller layout="form">
        {payment && <PaymentOutcome {...payment} />}
        {outcome && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      </Scroller>
    </SubPage>
  );
}
