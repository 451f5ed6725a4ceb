// The posts of those whom the member follows, and their own, the newest first.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PagedList } from '@/components/PagedList';
import { Publications } from '@/components/Publications';
import { usePostList } from '@/hooks/posts/usePosts';
import { useLocale } from '@/i18n/locale';
import { PostCard } from './PostCard';

export function PostFeed(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    // Around the list, or on Android the list takes over a swipe through an album.
    <GestureHandlerRootView>
      <PagedList
        header={<Publications kind="post" />}
        pages={usePostList({ kind: 'feed' })}
        keyOf={({ id }) => id}
        renderItem={(post) => <PostCard key={post.id} isBrief post={post} />}
        empty={{
          icon: 'images-outline',
          title: t('posts.empty.posts'),
          help: t('posts.emptyHelp.feed'),
          action: {
            label: t('people.findFriends'),
            onPress: () => navigation.navigate('ContactList', { toDo: 'visit' }),
          },
        }}
      />
    </GestureHandlerRootView>
  );
}
