// Removes posts, and what others were told of them, for an author, a moderator or a purge.
import { collections } from '@domain/paths';
import { postSchema } from '@domain/posts/post';
import { removePiece } from '../engagement/removePiece';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { takeBack } from './postActivity';
import { untieAll } from './untiePost';

export function removePost(server: Server, postId: string): Promise<void> {
  const { db } = server;
  return removePiece(server, { kind: 'post', id: postId }, (writes, stored) => {
    const { authorId, coAuthorId, taggedUserIds } = postSchema.parse(stored.data());
    for (const userId of taggedUserIds) takeBack(db, writes, userId, { kind: 'tag', postId });
    if (!coAuthorId) return;
    takeBack(db, writes, coAuthorId, { kind: 'coAuthorInvite', postId });
    takeBack(db, writes, authorId, { kind: 'coAuthorAccepted', postId });
    takeBack(db, writes, authorId, { kind: 'coAuthorDeclined', postId });
  });
}

export async function purgePosts(server: Server, userId: string): Promise<void> {
  const own = server.db.collection(collections.posts).where('authorId', '==', userId);
  await drain(own, ({ id }) => removePost(server, id));
  await untieAll(server.db, userId);
}
