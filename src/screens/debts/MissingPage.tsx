// Stands for a page that is still on its way, or is not the member's to see any more.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { WaitingRows } from '@/components/WaitingRows';
import { useLocale } from '@/i18n/locale';

export function MissingPage({ isGone }: { isGone: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <SubPage title={t('debts.book')}>
      <Scroller layout="rows">
        {isGone ? (
          <EmptyState
            icon="book-outline"
            title={t('debts.goneTitle')}
            help={t('refusals.page-unavailable')}
          />
        ) : (
          <WaitingRows />
        )}
      </Scroller>
    </SubPage>
  );
}
