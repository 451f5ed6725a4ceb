// Whatever keeps a payment from starting just now.
import type { ReactNode } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsFrozen } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';
import { PinLockNotice } from '../account/PinLockNotice';
import { SuspensionNotice } from '../account/SuspensionNotice';
import { Notice } from '../ui/Notice';
import { OperatorStopNotice } from './OperatorStopNotice';
import { PaymentNotice } from './PaymentNotice';

export function PaymentObstacles({ onLeave }: { onLeave?(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {useIsOffline() && (
        <Notice icon="cloud-offline-outline" tone="warning" text={t('refusals.offline')} />
      )}
      <SuspensionNotice />
      <OperatorStopNotice onLeave={onLeave} />
      {useIsFrozen() && <Notice icon="snow-outline" text={t('refusals.wallet-frozen')} />}
      <PinLockNotice />
      <PaymentNotice onLeave={onLeave} />
    </>
  );
}
