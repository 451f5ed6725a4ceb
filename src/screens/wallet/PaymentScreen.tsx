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
import type { Payment } from '@/stores/walletStore';
import type { ScreenProps } from '@/types/routes';
import { ReceiptCard } from './ReceiptCard';

function PaymentOutcome({ intent, outcome }: Payment): ReactNode {
  const { t, format, explain } = useLocale();
  const counterparty = usePerson(intent.counterpartyId);
  if (outcome?.ok) return <ReceiptCard entry={outcome.value} />;
  if (outcome) {
    return (
      <EmptyState icon="close-circle-outline" title={t('wallet.notSent')} help={explain(outcome)} />
    );
  }
  const help = t('wallet.checkingHelp', {
    amount: format.dinars(intent.amountIqd),
    name: isolate(counterparty?.displayName ?? ''),
  });
  return (
    <EmptyState icon="hourglass-outline" title={t('wallet.checking')} help={help}>
      <Spinner />
    </EmptyState>
  );
}

export function PaymentScreen({ navigation }: ScreenProps<'Payment'>): ReactNode {
  const { t } = useLocale();
  const { vibrate } = useDevice();
  const { payment, acknowledge } = usePayment();
  const isPaid = payment?.outcome?.ok;

  useEffect(() => acknowledge, [acknowledge]);
  useEffect(() => {
    if (isPaid !== undefined) vibrate(isPaid ? 'success' : 'error');
  }, [isPaid, vibrate]);

  return (
    <SubPage title={t(isPaid ? 'wallet.receipt' : 'wallet.payment')}>
      <Scroller layout="form">
        {payment && <PaymentOutcome {...payment} />}
        {payment?.outcome && (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )}
      </Scroller>
    </SubPage>
  );
}
