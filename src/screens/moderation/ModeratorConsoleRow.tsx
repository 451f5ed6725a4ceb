// The way to the console, which only a moderator sees.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SettingRow } from '@/components/ui/SettingRow';
import { useIsModerator } from '@/hooks/moderation/useIsModerator';
import { useLocale } from '@/i18n/locale';

export function ModeratorConsoleRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const open = (): void => navigation.navigate('ModeratorConsole');
  return (
    useIsModerator() && (
      <SettingRow icon="shield-half-outline" label={t('cases.console')} onPress={open} />
    )
  );
}
