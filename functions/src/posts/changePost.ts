// What its author, its co-author and those tagged in it can each change about a post.
import { without } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { collections, paths } from '@domain/paths';
import { postSchema, type Post, type PostTie } from '@domain/posts/post';
import { DONE, refuse, type Result } from '@domain/result';
import { isCutOff } from '../people/isCutOff';
import { commitOptimistically, unchangedSince, type Writes } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { drain } from '../platform/sweep';
import { takeBack, tell } from './postNews';

/** `decide` gives the fields to change, or null if the caller may not. */
function changePost(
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
    writes.update(snapshot.ref, change, unchangedSince(snapshot));
    return DONE;
  });
}

export const editPostCaption: Handler<'posts.editCaption'> = {
  allowance: perHour(120),
  run: ({ db }, { userId }, { postId, caption }) =>
    changePost(db, postId, async ({ authorId }) => (authorId === userId ? { caption } : null)),
};

export const acceptPost: Handler<'posts.accept'> = {
  allowance: perHour(120),
  run: (server, { userId }, { postId }) =>
    changePost(server.db, postId, async ({ authorId, coAuthorId, coAuthorState }, writes) => {
      const isInvited = coAuthorId === userId && coAuthorState !== 'declined';
      if (!isInvited || (await isCutOff(server.db, userId, authorId))) return null;
      if (coAuthorState === 'pending') {
        takeBack(server.db, writes, userId, { kind: 'coAuthorInvite', postId });
        tell(server, writes, authorId, { kind: 'coAuthorAccepted', postId, actorId: userId });
      }
      return { coAuthorState: 'accepted', ownerIds: [authorId, userId] };
    }),
};

function untie(db: Firestore, postId: string, userId: string, tie: PostTie): Promise<Result> {
  return changePost(db, postId, async ({ authorId, coAuthorId, taggedUserIds }, writes) => {
    if (tie === 'tag') {
      takeBack(db, writes, userId, { kind: 'tag', postId });
      return { taggedUserIds: without(taggedUserIds, userId) };
    }
    if (coAuthorId !== userId) return null;
    takeBack(db, writes, userId, { kind: 'coAuthorInvite', postId });
    takeBack(db, writes, authorId, { kind: 'coAuthorAccepted', postId });
    return { coAuthorState: 'declined', ownerIds: [authorId] };
  });
}

export const untiePost: Handler<'posts.untie'> = {
  allowance: perHour(300),
  allowsSuspended: true,
  run: ({ db }, { userId }, { postId, tie }) => untie(db, postId, userId, tie),
};

/** Takes a member's name off one author's posts, or with no author, off everyone's. */
export async function untieAll(db: Firestore, userId: string, authorId?: string): Promise<void> {
  const all: Query = db.collection(collections.posts);
  const posts = authorId ? all.where('authorId', '==', authorId) : all;
  await drain(posts.where('coAuthorId', '==', userId), ({ id }) =>
    untie(db, id, userId, 'coAuthor'),
  );
  await drain(posts.where('taggedUserIds', 'array-contains', userId), ({ id }) =>
    untie(db, id, userId, 'tag'),
  );
}
