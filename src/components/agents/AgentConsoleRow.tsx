// The way to the console, which only an agent sees.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/account/useMe';
import { useLocale } from '@/i18n/locale';
import { SettingRow } from '../ui/SettingRow';

export function AgentConsoleRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  if (useMe().account?.role !== 'agent') return null;
  return (
    <SettingRow
      icon="storefront-outline"
      label={t('agents.console')}
      onPress={() => navigation.navigate('AgentConsole')}
    />
  );
}
