// The reels and posts that the member has saved.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { useLocale } from '@/i18n/locale';
import { PieceGrids } from './PieceGrids';

export function SavedScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <SubPage title={t('engagement.saved')}>
      <PieceGrids list={{ kind: 'saved' }} />
    </SubPage>
  );
}
