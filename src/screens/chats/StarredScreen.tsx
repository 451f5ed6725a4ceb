// The member's starred messages, in one chat or in all.
import type { ReactNode } from 'react';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { WaitingRows } from '@/components/WaitingRows';
import { useStarred } from '@/hooks/chats/useStars';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { FoundMessageRow } from './FoundMessageRow';

export function StarredScreen({ route }: ScreenProps<'Starred'>): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { messages, isWhole } = useStarred(route.params.chatId);
  const none = messages.length === 0 && (
    <EmptyState
      icon="star-outline"
      title={t('messages.noneStarred')}
      help={t('messages.noneStarredHelp')}
    />
  );
  return (
    <SubPage title={t('messages.starredTitle')}>
      <CardList
        data={messages}
        keyExtractor={({ conversationId, id }) => conversationId + id}
        renderItem={({ item }) => <FoundMessageRow message={item} today={today} />}
        ListFooterComponent={<>{isWhole ? none : <WaitingRows />}</>}
      />
    </SubPage>
  );
}
