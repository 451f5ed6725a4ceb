// Stands for whatever could not be read: why, and the way to try again.
import type { ReactNode } from 'react';
import type { Refusal } from '@domain/result';
import { useLocale } from '@/i18n/locale';
import { EmptyState } from './ui/EmptyState';

interface Props {
  /** Without one, it is waiting for a connection, and will come by itself. */
  refusal?: Refusal;
  retry?: { run(): void; isBusy?: boolean } | null;
}

export function isOfflineRefusal({ reason }: Refusal): boolean {
  return reason === 'offline' || reason === 'unreachable';
}

export function NotLoaded({ refusal, retry }: Props): ReactNode {
  const { t, explain } = useLocale();
  const needsConnection = !refusal || isOfflineRefusal(refusal);
  return (
    <EmptyState
      icon={needsConnection ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(needsConnection ? 'common.noConnection' : 'common.notLoaded')}
      help={refusal ? explain(refusal) : t('common.showsWhenOnline')}
      action={
        retry
          ? { label: t('common.tryAgain'), onPress: retry.run, isBusy: retry.isBusy }
          : undefined
      }
    />
  );
}
