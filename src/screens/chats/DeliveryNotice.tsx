// Says, once, how messages and calls reach this phone while the app is off screen.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { SPACE } from '@/config/metrics';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useDevice } from '@/hooks/useDevice';
import { useLocale } from '@/i18n/locale';

export function DeliveryNotice(): ReactNode {
  const { t } = useLocale();
  const { push, reportError } = useDevice();
  const { hasReadDeliveryNotice, staysConnected, choose } = usePreferences();
  if (hasReadDeliveryNotice || !staysConnected) return null;
  return (
    <View style={styles.notice}>
      <Notice icon="notifications-outline" text={t(`notifications.delivery.${push.delivery}`)}>
        {push.openBatterySettings && (
          <Pill
            label={t('notifications.battery')}
            onPress={() => void push.openBatterySettings?.().catch(reportError)}
          />
        )}
        <Pill
          isBlue
          label={t('notifications.understood')}
          onPress={() => choose({ hasReadDeliveryNotice: true })}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACE.betweenRows },
});
