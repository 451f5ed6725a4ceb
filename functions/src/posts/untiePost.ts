// Takes a member's name off a post: as its co-author, or as a tag.
import { without } from 'es-toolkit';
import { Firestore, Query } from 'firebase-admin/firestore';
import { collections } from '@domain/paths';
import type { PostTie } from '@domain/posts/post';
import type { Result } from '@domain/result';
import type { Writes } from '../platform/commit';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { drain } from '../platform/sweep';
import { changePost } from './changePost';
import { takeBack, tell } from './postActivity';

function untie(
  db: Firestore,
  postId: string,
  userId: string,
  tie: PostTie,
  onLeft?: (writes: Writes, authorId: string) => void,
): Promise<Result> {
  return changePost(
    db,
    postId,
    async ({ authorId, coAuthorId, coAuthorState, taggedUserIds }, writes) => {
      if (tie === 'tag') {
        takeBack(db, writes, userId, { kind: 'tag', postId });
        return { taggedUserIds: without(taggedUserIds, userId) };
      }
      if (coAuthorId !== userId) return null;
      takeBack(db, writes, userId, { kind: 'coAuthorInvite', postId });
      takeBack(db, writes, authorId, { kind: 'coAuthorAccepted', postId });
      if (coAuthorState !== 'declined') onLeft?.(writes, authorId);
      return { coAuthorState: 'declined', ownerIds: [authorId] };
    },
  );
}

export const untiePost: Handler<'posts.untie'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  run: (server, { userId }, { postId, tie }) =>
    untie(server.db, postId, userId, tie, (writes, authorId) =>
      tell(server, writes, authorId, { kind: 'coAuthorDeclined', postId, actorId: userId }),
    ),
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
