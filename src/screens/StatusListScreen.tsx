// The Statuses tab.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TabPage } from '@/components/TabPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/i18n/locale';

export function StatusListScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const findFriends = (): void => navigation.navigate('ContactList', { toDo: 'chat' });
  return (
    <TabPage title={t('statuses.tab')}>
      <EmptyState
        icon="aperture-outline"
        title={t('statuses.emptyTitle')}
        help={t('statuses.emptyHelp')}
        action={{ label: t('people.findFriends'), onPress: findFriends }}
      />
    </TabPage>
  );
}
