// A channel before subscribing: what it is, and its posts from the newest back.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isMoneyCard } from '@domain/chats/content';
import type { ChannelPost } from '@domain/groups/group';
import { PagedList } from '@/components/PagedList';
import { SubPage } from '@/components/SubPage';
import { Bubble } from '@/components/ui/Bubble';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useChannelPosts } from '@/hooks/groups/useChannelPosts';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { MessageContent } from '../chats/MessageContent';
import { JoinCard } from './JoinCard';

function Post({ chatId, post }: { chatId: string; post: ChannelPost }): ReactNode {
  const { t, format } = useLocale();
  const time = format.dateAndTime(post.createdAt);
  return (
    <View testID="message">
      <Bubble isMine={false}>
        {post.content.kind === 'unsupported' && (
          <Text tone="onBlue">{t('refusals.unsupported')}</Text>
        )}
        {!isMoneyCard(post.content) && (
          <MessageContent
            chatId={chatId}
            messageId={post.id}
            content={post.content}
            isMine={false}
          />
        )}
        <Text variant="caption" tone="onBlue" align="end">
          {post.editCount ? `${t('messages.edited')} · ${time}` : time}
        </Text>
      </Bubble>
    </View>
  );
}

export function ChannelPreviewScreen({ route }: ScreenProps<'ChannelPreview'>): ReactNode {
  const { card } = route.params;
  const { t } = useLocale();
  const posts = useChannelPosts(card.id);
  const header = (
    <View style={styles.header}>
      <JoinCard card={card} />
    </View>
  );
  return (
    <SubPage title={t('groups.channel.info')}>
      <PagedList
        header={header}
        pages={posts}
        keyOf={({ id }) => id}
        renderItem={(post) => <Post chatId={card.id} post={post} />}
        empty={{
          icon: 'megaphone-outline',
          title: t('groups.noPosts'),
          help: t('groups.noPostsHelp'),
        }}
      />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.snug, paddingTop: SPACE.snug },
});
