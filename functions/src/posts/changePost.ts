// The frame of every change to a post.
import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { postSchema, type Post } from '@domain/posts/post';
import { hashtagKeyOf, hashtagsOf } from '@domain/reels/hashtags';
import { DONE, refuse, type Result } from '@domain/result';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';

/** What a hashtag's page finds a post by. */
export function hashtagFieldOf({ caption }: Pick<Post, 'caption'>): { hashtags: string[] } {
  return { hashtags: hashtagsOf(caption).map(hashtagKeyOf) };
}

/** `decide` gives the fields to change, or null if the caller may not. */
export function changePost(
  db: Firestore,
  postId: string,
  decide: (post: Post, writes: Writes) => Promise<Partial<Post> | null>,
): Promise<Result> {
  return commitOptimistically(db, async (writes) => {
    const [snapshot] = await readAll(db, paths.post(postId));
    const post = decode(snapshot, postSchema);
    if (!post) return refuse('piece-gone');
    const change = await decide(post, writes);
    if (!change) return refuse('not-allowed');
    writes.update(
      snapshot.ref,
      { ...change, ...hashtagFieldOf({ ...post, ...change }) },
      unchangedSince(snapshot),
    );
    return DONE;
  });
}
