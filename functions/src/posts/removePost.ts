// Removes a post with its photos, likes, comments and news: on request, by a moderator, or in a purge.
import { collections, paths } from '@domain/paths';
import { postSchema } from '@domain/posts/post';
import { DONE, refuse, succeed } from '@domain/result';
import { clearEngagement } from '../engagement/clearEngagement';
import { readPiece } from '../engagement/pieces';
import { releaseMedia } from '../media/release';
import type { Reportable } from '../moderation/reportable';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { drain } from '../platform/sweep';
import { untieAll } from './changePost';
import { takeBack } from './postNews';

/** A repeat finishes one that was cut short. */
async function removePost(server: Server, postId: string): Promise<void> {
  const { db } = server;
  await commitOptimistically(db, async (writes) => {
    const [snapshot] = await readAll(db, paths.post(postId));
    const post = decode(snapshot, postSchema);
    if (!post) return;
    writes.delete(snapshot.ref, unchangedSince(snapshot));
    for (const userId of post.taggedUserIds) takeBack(db, writes, userId, { kind: 'tag', postId });
    if (!post.coAuthorId) return;
    takeBack(db, writes, post.coAuthorId, { kind: 'coAuthorInvite', postId });
    takeBack(db, writes, post.authorId, { kind: 'coAuthorAccepted', postId });
  });
  await Promise.all([
    releaseMedia(server, paths.post(postId)),
    clearEngagement(db, { kind: 'post', id: postId }),
  ]);
}

export const deletePost: Handler<'posts.delete'> = {
  allowance: perHour(300),
  allowsSuspended: true,
  async run(server, { userId }, { postId }) {
    const [post] = await readAll(server.db, paths.post(postId));
    if (post.exists && post.get('authorId') !== userId) return refuse('not-allowed');
    await removePost(server, postId);
    return DONE;
  },
};

export const reportablePost: Reportable<'post'> = {
  async examine({ db }, { userId }, { id }) {
    const seen = await readPiece(db, userId, { kind: 'post', id });
    if (!seen.ok) return seen;
    const { authorId, caption, mediaKeys } = postSchema.parse(seen.value.snapshot.data());
    return succeed({ authorId, exhibit: { text: caption, mediaKeys } });
  },
  remove: (server, { id }) => removePost(server, id),
};

export async function purgePosts(server: Server, userId: string): Promise<void> {
  const own = server.db.collection(collections.posts).where('authorId', '==', userId);
  await drain(own, async ({ id }) => {
    // These go first, because a run that is resumed finds them only through the post.
    await clearEngagement(server.db, { kind: 'post', id });
    await removePost(server, id);
  });
  await untieAll(server.db, userId);
}
