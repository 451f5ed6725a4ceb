// One post, opened from a grid, a chat or the Activity list.
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NotLoaded } from '@/components/NotLoaded';
import { SubPage } from '@/components/SubPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useMe } from '@/hooks/account/useMe';
import { usePost } from '@/hooks/posts/usePosts';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/types/routes';
import { PostCard } from './PostCard';

function OnePost({ postId, onDeleted }: { postId: string; onDeleted(): void }): ReactNode {
  const { t } = useLocale();
  const { userId } = useMe();
  const { post, refusal, refresh } = usePost(postId);
  const [wasMine, setMine] = useState(false);
  if (post?.authorId === userId && !wasMine) setMine(true);
  useEffect(() => {
    if (wasMine && post === null) onDeleted();
  }, [wasMine, post, onDeleted]);

  if (post === null) {
    return (
      <EmptyState icon="eye-off-outline" title={t('posts.goneTitle')} help={t('posts.goneHelp')} />
    );
  }
  if (!post && refusal) return <NotLoaded refusal={refusal} retry={{ run: refresh }} />;
  return (
    // Around the scroller, or on Android it takes over a swipe through the album.
    <GestureHandlerRootView>
      <Scroller layout="rows">
        {post ? <PostCard post={post} /> : <SkeletonRows count={1} />}
      </Scroller>
    </GestureHandlerRootView>
  );
}

export function PostScreen({
  navigation,
  route: {
    params: { postId },
  },
}: ScreenProps<'Post'>): ReactNode {
  const { t } = useLocale();
  return (
    <SubPage title={t('engagement.cards.post')}>
      <OnePost key={postId} postId={postId} onDeleted={navigation.goBack} />
    </SubPage>
  );
}
