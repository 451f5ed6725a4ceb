// Stands for whatever could not be read: why, and the way to try again.
import type { ReactNode } from 'react';
import type { Refusal } from '@domain/result';
import { useRefreshScreen } from '@/hooks/useAnswer';
import { useLocale } from '@/i18n/locale';
import { EmptyState } from './ui/EmptyState';

interface Props {
  /** Without one, or offline, it is waiting for a connection, and will come by itself. */
  refusal?: Refusal;
  /** By default, the whole screen is read again. */
  retry?: { run(): void; isBusy?: boolean } | null;
}

export function NotLoaded(props: Props): ReactNode {
  const refreshScreen = useRefreshScreen();
  const { refusal, retry = { run: refreshScreen } } = props;
  const { t, explain } = useLocale();
  const isWaiting = !refusal || refusal.reason === 'offline';
  const needsConnection = isWaiting || refusal.reason === 'unreachable';
  return (
    <EmptyState
      icon={needsConnection ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(needsConnection ? 'common.noConnection' : 'common.notLoaded')}
      help={isWaiting ? t('common.showsWhenOnline') : explain(refusal)}
      action={
        retry && !isWaiting
          ? { label: t('common.tryAgain'), onPress: retry.run, isBusy: retry.isBusy }
          : undefined
      }
    />
  );
}
