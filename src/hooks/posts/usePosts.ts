// Posts as screens show them: a list, or one.
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { PostList } from '@domain/posts/contracts';
import type { ShownPost } from '@domain/posts/post';
import { useMember } from '@/context/services';
import type { PostsService } from '@/services/postsService';
import type { TabRoutes } from '@/types/routes';
import { usePublishedCount } from '../publishing/usePublications';
import { useAction, type RunningAction } from '../useAction';
import { useIsOffline } from '../useIsOffline';
import { usePages, type Pages } from '../usePages';

export function usePostActions(): Pick<
  PostsService,
  'accept' | 'editCaption' | 'remove' | 'untie'
> {
  return useMember().posts;
}

/** A tab stays mounted, so pressing it fetches its list again, as pulling the list down does. */
export function usePostList(list: PostList): Pages<ShownPost> {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const { people, posts: service } = useMember();
  const { posts, revision } = useStore(service.store);
  const followedCount = useStore(people.store, ({ edges }) =>
    list.kind === 'feed' ? Object.values(edges).filter(({ isFollowed }) => isFollowed).length : 0,
  );

  const version = [revision, followedCount, usePublishedCount('post')].join();
  const pages = usePages(service.pages(list), version);
  const refresh = useEffectEvent(pages.refresh);
  useEffect(() => navigation.addListener('tabPress', () => refresh()), [navigation]);
  return { ...pages, items: pages.items?.flatMap(({ id }) => posts[id] ?? []) ?? null };
}

/** Undefined until it has been fetched once, and null if it has gone. */
export function usePost(postId: string): {
  post: ShownPost | null | undefined;
  load: RunningAction<[]>;
} {
  const { posts } = useMember();
  const isOffline = useIsOffline();
  const load = useAction(() => posts.fetch(postId));
  const loadNow = useEffectEvent(load.run);
  useEffect(() => loadNow(), [postId, isOffline]);
  return { post: useStore(posts.store, (state) => state.posts[postId]), load };
}
