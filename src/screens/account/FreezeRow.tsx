// "Freeze my wallet": on with one tap, and off only with the PIN.
import { useState, type ReactNode } from 'react';
import { SettingRow } from '@/components/ui/SettingRow';
import { UnfreezeSheet } from '@/components/wallet/UnfreezeSheet';
import { useAction } from '@/hooks/useAction';
import { useRequest } from '@/hooks/useRequest';
import { useToaster } from '@/hooks/useToasts';
import { useIsFrozen } from '@/hooks/wallet/useWallet';
import { useLocale } from '@/i18n/locale';

export function FreezeRow(): ReactNode {
  const { t } = useLocale();
  const toaster = useToaster();
  const freeze = useRequest('wallet.freeze');
  const isFrozen = useIsFrozen();
  const [isUnfreezing, setUnfreezing] = useState(false);
  const freezing = useAction(() => freeze({}), {
    success: () => toaster.confirm(t('safeguards.frozen')),
    refusal: toaster.explain,
  });
  return (
    <>
      <SettingRow
        icon="snow-outline"
        label={t('safeguards.freeze')}
        detail={t('safeguards.freezeHelp')}
        isOn={isFrozen}
        isBusy={freezing.isBusy}
        onPress={isFrozen ? () => setUnfreezing(true) : freezing.run}
      />
      {isUnfreezing && <UnfreezeSheet onClose={() => setUnfreezing(false)} />}
    </>
  );
}
