// Posts: read through the server, and kept in one store so that every screen shows the latest copy.
import { keyBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { StoreApi } from 'zustand/vanilla';
import type { PostList } from '@domain/posts/contracts';
import type { ShownPost } from '@domain/posts/post';
import type { Result } from '@domain/result';
import { createPostsStore, type PostsState } from '@/stores/postsStore';
import type { Action } from './core/api';
import type { MemberContext } from './core/memberContext';
import { pagesFrom, type FetchPage } from './core/pages';
import type { PeopleService } from './people/peopleService';

export interface PostsService {
  store: StoreApi<PostsState>;
  pages(list: PostList): FetchPage<ShownPost>;
  fetch(postId: string): Promise<Result<ShownPost>>;
  accept: Action<'posts.accept'>;
  editCaption: Action<'posts.editCaption'>;
  remove: Action<'posts.delete'>;
  untie: Action<'posts.untie'>;
}

export function createPostsService(
  { request }: MemberContext,
  people: PeopleService,
): PostsService {
  const store = createPostsStore();
  const set = (changed: PostsState['posts']): void =>
    store.setState(({ posts }) => ({ posts: { ...posts, ...changed } }));
  people.onBlockedOrDeleted((userId) =>
    set(
      mapValues(store.getState().posts, (post) => (post?.ownerIds.includes(userId) ? null : post)),
    ),
  );

  async function fetch(postId: string): Promise<Result<ShownPost>> {
    const post = await request('posts.get', { postId });
    if (post.ok || post.reason === 'piece-gone') set({ [postId]: post.ok ? post.value : null });
    return post;
  }

  async function thenFetch(postId: string, change: Promise<Result>): Promise<Result> {
    const changed = await change;
    if (changed.ok) await fetch(postId);
    return changed;
  }

  async function thenRelist(change: Promise<Result>): Promise<Result> {
    const changed = await change;
    if (changed.ok) store.setState(({ revision }) => ({ revision: revision + 1 }));
    return changed;
  }

  return {
    store,
    fetch,
    pages: (list) =>
      pagesFrom(async (after) => {
        const page = await request('posts.list', { list, after });
        if (page.ok) set(keyBy(page.value.items, ({ id }) => id));
        return page;
      }),
    accept: (input) => thenFetch(input.postId, thenRelist(request('posts.accept', input))),
    editCaption: (input) => thenFetch(input.postId, request('posts.editCaption', input)),
    untie: (input) => thenFetch(input.postId, thenRelist(request('posts.untie', input))),
    async remove(input) {
      const removed = await request('posts.delete', input);
      if (removed.ok) set({ [input.postId]: null });
      return removed;
    },
  };
}
