// Points to a payment that is being checked, or whose outcome has not been seen.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePayment } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';

const LOOKS = {
  checking: { icon: 'hourglass-outline', tone: 'warning' },
  wentThrough: { icon: 'checkmark-circle-outline', tone: 'success' },
  notSent: { icon: 'close-circle-outline', tone: 'danger' },
} as const;

/** `onLeave` closes the sheet that the notice stands in. */
export function PaymentNotice({
  isInset,
  onLeave,
}: {
  isInset?: boolean;
  onLeave?(): void;
}): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { payment } = usePayment();
  if (!payment) return null;
  const settledAs = payment.outcome?.ok ? 'wentThrough' : 'notSent';
  const state = payment.outcome ? settledAs : 'checking';

  function view(): void {
    onLeave?.();
    navigation.navigate('Payment');
  }

  return (
    <Notice {...LOOKS[state]} isInset={isInset} text={t(`wallet.${state}`)}>
      <Pill isBlue label={t('wallet.view')} onPress={view} />
    </Notice>
  );
}
