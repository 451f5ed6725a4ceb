// Posts as screens show them: a list, or one.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PostList } from '@domain/posts/contracts';
import type { ShownPost } from '@domain/posts/post';
import type { Refusal } from '@domain/result';
import { useMember } from '@/context/services';
import { useActionAnswer } from '../useAnswer';
import { useActionPages, type Pages } from '../usePages';

export function usePostList(list: PostList): Pages<ShownPost> {
  const pages = useActionPages('posts.list', { list });
  const items = useStore(
    useMember().pieces.store,
    useShallow(({ post }) => pages.items?.flatMap(({ id }) => post[id] ?? []) ?? null),
  );
  return { ...pages, items };
}

interface OnePost {
  /** Undefined until it has been fetched once, and null if it has gone. */
  post: ShownPost | null | undefined;
  refusal: Refusal | null;
  refresh(): void;
}

export function usePost(postId: string): OnePost {
  const { result, refresh } = useActionAnswer('posts.get', { postId }, { gcTime: 0 });
  const post = useStore(useMember().pieces.store, (state) => state.post[postId]);
  const refusal = result?.ok === false ? result : null;
  return { post: refusal?.reason === 'piece-gone' ? null : post, refusal, refresh };
}
