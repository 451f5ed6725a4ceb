// Settings for reels.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { usePreferences } from '@/hooks/account/usePreferences';
import { useLocale } from '@/i18n/locale';

export function DataSaverRow(): ReactNode {
  const { t } = useLocale();
  const { savesData, choose } = usePreferences();

  return (
    <SettingRow
      icon="cellular-outline"
      label={t('reels.dataSaver')}
      detail={t('reels.dataSaverHelp')}
      isOn={savesData}
      onPress={() => choose({ savesData: !savesData })}
    />
  );
}

export function ReelSettingRows(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <>
      <SectionLabel>{t('reels.tab')}</SectionLabel>
      <DataSaverRow />
      <SettingRow
        icon="eye-off-outline"
        label={t('reels.hiddenAccounts')}
        onPress={() => navigation.navigate('HiddenAccounts')}
      />
    </>
  );
}
