// In the wallet: the member's tier, and the way to its limits.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SettingRow } from '@/components/ui/SettingRow';
import { useTier } from '@/hooks/wallet/useTier';
import { useLocale } from '@/i18n/locale';

export function LimitsRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const tier = useTier();
  return (
    <SettingRow
      icon="speedometer-outline"
      label={t('limits.title')}
      detail={tier ? t(`limits.tiers.${tier}`) : undefined}
      onPress={() => navigation.navigate('Limits')}
    />
  );
}
