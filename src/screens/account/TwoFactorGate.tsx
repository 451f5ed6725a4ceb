// Keeps a staff console shut until two-factor is on, as the server does.
import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';
import { TwoFactorRow } from './TwoFactorRow';

export function TwoFactorGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  if (useMe().account?.twoFactorEnabled) return children;
  return (
    <Scroller layout="rows">
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('safeguards.gateTitle')}
        help={t('safeguards.gateHelp')}
      />
      <TwoFactorRow />
    </Scroller>
  );
}
