// What has become of posts since the lists on screen were fetched.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ShownPost } from '@domain/posts/post';

export interface PostsState {
  /** The latest copy of each that a screen has met, by id. Null for one that has gone. */
  posts: Record<string, ShownPost | null>;
  /** Rises when the member joins or leaves a post, so that their lists are fetched again. */
  revision: number;
}

export function createPostsStore(): StoreApi<PostsState> {
  return createStore<PostsState>(() => ({ posts: {}, revision: 0 }));
}
