// Whether notifications show what was said, and whether the phone allows them at all.
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SettingRow } from '@/components/ui/SettingRow';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useIsTrayDenied } from '@/hooks/notifications/useIsTrayDenied';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';

export function PreviewRows(): ReactNode {
  const { t } = useLocale();
  const { openSettings, reportError } = useDevice();
  const { showsPreviews, choose } = usePreferences();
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
