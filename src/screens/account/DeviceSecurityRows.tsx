// The app lock, and signing other devices out.
import { useState, type ReactNode } from 'react';
import { ActionDialog } from '@/components/ActionDialog';
import { SettingRow } from '@/components/ui/SettingRow';
import { useLockSwitch } from '@/hooks/account/useAppLock';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';

function OtherDevicesDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useLocale();
  const toaster = useToaster();
  const ending = useAction(useRequest('account.endOtherSessions'), {
    success() {
      toaster.confirm(t('privacy.otherDevicesDone'));
      onClose();
    },
  });
  return (
    <ActionDialog
      title={t('privacy.otherDevicesTitle')}
      help={t('privacy.otherDevicesHelp')}
      confirmLabel={t('privacy.otherDevices')}
      action={ending}
      onConfirm={() => ending.run({})}
      onClose={onClose}
    />
  );
}

export function DeviceSecurityRows(): ReactNode {
  const { t } = useLocale();
  const { isOn, toggle } = useLockSwitch();
  const [isAsking, setAsking] = useState(false);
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
        label={t('privacy.otherDevices')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <OtherDevicesDialog onClose={() => setAsking(false)} />}
    </>
  );
}
