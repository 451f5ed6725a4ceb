// Settings for notifications, and for showing contacts when the member is online.
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SettingRow } from '@/components/ui/SettingRow';
import { usePreferences } from '@/hooks/account/usePreferences';
import { usePresenceSharing } from '@/hooks/chats/useLiveness';
import { useIsTrayDenied } from '@/hooks/notifications/useIsTrayDenied';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';

export function ChatSettingRows(): ReactNode {
  const { t } = useLocale();
  const { openSettings, reportError } = useDevice();
  const { showsPreviews, choose } = usePreferences();
  const presence = usePresenceSharing();
  const isTrayDenied = useIsTrayDenied();
  return (
    <>
      <SettingRow
        icon="eye-outline"
        label={t('messages.sharePresence')}
        detail={t('messages.sharePresenceHelp')}
        isOn={presence.isShared}
        isBusy={presence.set.isBusy}
        onPress={() => presence.set.run(!presence.isShared)}
      />
      <SettingRow
        icon="notifications-outline"
        label={t('notifications.previews')}
        detail={t('notifications.previewsHelp')}
        isOn={showsPreviews}
        onPress={() => choose({ showsPreviews: !showsPreviews })}
      />
      {isTrayDenied && (
        <Notice icon="notifications-off-outline" tone="warning" text={t('notifications.denied')}>
          <Pill
            label={t('common.openSettings')}
            onPress={() => void openSettings().catch(reportError)}
          />
        </Notice>
      )}
    </>
  );
}
