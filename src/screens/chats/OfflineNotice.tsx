// Tells the member that their messages are waiting for a connection.
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocale } from '@/i18n/locale';

export function OfflineNotice(): ReactNode {
  const { t } = useLocale();
  if (!useIsOffline()) return null;
  return (
    <Notice isInset icon="cloud-offline-outline" tone="warning" text={t('chats.offlineHelp')} />
  );
}
