// The app lock, and the way to the account's devices.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SettingRow } from '@/components/ui/SettingRow';
import { useLockSwitch } from '@/hooks/account/useAppLock';
import { useLocale } from '@/i18n/locale';

export function DeviceSecurityRows(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isOn, toggle } = useLockSwitch();
  return (
    <>
      <SettingRow
        icon="finger-print-outline"
        label={t('privacy.appLock')}
        detail={t('privacy.appLockHelp')}
        isOn={isOn}
        isBusy={toggle.isBusy}
        onPress={toggle.run}
      />
      <SettingRow
        icon="phone-portrait-outline"
        label={t('devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
    </>
  );
}
