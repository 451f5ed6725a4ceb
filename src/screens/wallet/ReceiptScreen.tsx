// The receipt of a past transaction.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { Scroller } from '@/components/ui/Scroller';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { ReceiptCard } from './ReceiptCard';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useLocale();
  return (
    <SubPage title={t('wallet.receipt')}>
      <Scroller layout="form">
        <ReceiptCard entry={route.params.entry} />
      </Scroller>
    </SubPage>
  );
}
