// How notifications arrive off screen, what they show, and whether the phone allows them at all.
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SettingRow } from '@/components/ui/SettingRow';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useIsTrayDenied } from '@/hooks/notifications/useIsTrayDenied';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';

export function NotificationRows(): ReactNode {
  const { t } = useLocale();
  const { openSettings, push, reportError } = useDevice();
  const { showsPreviews, staysConnected, choose } = usePreferences();
  const isTrayDenied = useIsTrayDenied();
  return (
    <>
      <SettingRow
        icon="notifications-outline"
        label={t('notifications.previews')}
        detail={t('notifications.previewsHelp')}
        isOn={showsPreviews}
        onPress={() => choose({ showsPreviews: !showsPreviews })}
      />
      {push.delivery === 'live' ? (
        <SettingRow
          icon="radio-outline"
          label={t('notifications.stayConnected')}
          detail={t(
            staysConnected ? 'notifications.stayConnectedOn' : 'notifications.stayConnectedOff',
          )}
          isOn={staysConnected}
          onPress={() => choose({ staysConnected: !staysConnected })}
        />
      ) : (
        <Notice icon="time-outline" text={t('notifications.delivery.periodic')} />
      )}
      {staysConnected && push.openBatterySettings && (
        <SettingRow
          icon="battery-half-outline"
          label={t('notifications.battery')}
          detail={t('notifications.batteryHelp')}
          onPress={() => void push.openBatterySettings?.().catch(reportError)}
        />
      )}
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
