// The Reels tab.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TabPage } from '@/components/TabPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/i18n/locale';

export function ReelFeedScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const findFriends = (): void => navigation.navigate('ContactList', { toDo: 'chat' });
  return (
    <TabPage title={t('reels.tab')}>
      <EmptyState
        icon="play-circle-outline"
        title={t('reels.emptyTitle')}
        help={t('reels.emptyHelp')}
        action={{ label: t('people.findFriends'), onPress: findFriends }}
      />
    </TabPage>
  );
}
