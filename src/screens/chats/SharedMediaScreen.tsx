// The photos, videos and documents of a chat.
import type { ReactNode } from 'react';
import { PagesFooter } from '@/components/PagesFooter';
import { SubPage } from '@/components/SubPage';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSharedMedia } from '@/hooks/chats/useSharedMedia';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { MessageContent } from './MessageContent';

export function SharedMediaScreen({ route }: ScreenProps<'SharedMedia'>): ReactNode {
  const { t } = useLocale();
  const media = useSharedMedia(route.params.chatId);
  return (
    <SubPage title={t('groups.sharedMedia')}>
      {media.items?.length === 0 && !media.more ? (
        <EmptyState
          icon="images-outline"
          title={t('groups.noMedia')}
          help={t('groups.noMediaHelp')}
        />
      ) : (
        <CardList
          data={media.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <MessageContent
              chatId={item.conversationId}
              messageId={item.id}
              content={item.content}
              isMine
            />
          )}
          ListFooterComponent={<PagesFooter {...media} />}
        />
      )}
    </SubPage>
  );
}
