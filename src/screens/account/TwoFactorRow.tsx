// The two-factor switch. Changing it takes the PIN.
import { useState, type ReactNode } from 'react';
import { PinPrompt } from '@/components/account/PinPrompt';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMe } from '@/hooks/account/useMe';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useLocale } from '@/i18n/locale';

export function TwoFactorRow(): ReactNode {
  const { t } = useLocale();
  const toaster = useToaster();
  const setTwoFactor = useRequest('account.setTwoFactor');
  const isOn = useMe().account?.twoFactorEnabled ?? false;
  const [wanted, setWanted] = useState<boolean | null>(null);

  function finish(): void {
    toaster.confirm(t(wanted ? 'account.twoFactorOn' : 'account.twoFactorOff'));
    setWanted(null);
  }

  return (
    <>
      <SettingRow
        icon="shield-checkmark-outline"
        label={t('account.twoFactor')}
        detail={t('account.twoFactorHelp')}
        isOn={isOn}
        onPress={() => setWanted(!isOn)}
      />
      {wanted !== null && (
        <Sheet title={t('account.twoFactor')} layout="form" onClose={() => setWanted(null)}>
          <PinPrompt onPin={(pin) => setTwoFactor({ pin, enabled: wanted })} onDone={finish} />
        </Sheet>
      )}
    </>
  );
}
