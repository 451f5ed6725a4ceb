// Stands for a list that the device does not have yet: it is loading, or needs a connection.
import type { ReactNode } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';
import { Notice } from './ui/Notice';
import { SkeletonRows } from './ui/SkeletonRows';

export function WaitingRows(): ReactNode {
  const { t } = useLocale();
  return useIsOffline() ? (
    <Notice icon="cloud-offline-outline" tone="warning" text={t('common.showsWhenOnline')} />
  ) : (
    <SkeletonRows count={3} />
  );
}
