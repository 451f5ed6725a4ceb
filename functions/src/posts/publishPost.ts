// Stores a post, and tells those who are tagged in it or invited to share it.
import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { albumAspectOf, postSchema } from '@domain/posts/post';
import { DONE, refuse, type Result } from '@domain/result';
import { bindUpload } from '../media/bind';
import { checkReach } from '../people/checkReach';
import { maySeeProfile } from '../people/visibility';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import { tell } from './postActivity';

async function checkNamed(db: Firestore, authorId: string, userIds: string[]): Promise<Result> {
  const reaches = await Promise.all(userIds.map((id) => checkReach(db, authorId, id, 'whoCanTag')));
  const userId = userIds[reaches.findIndex(({ ok }) => !ok)];
  return userId ? refuse('cannot-tag', { userId }) : DONE;
}

export const publishPost: Handler<'posts.publish'> = {
  rateLimit: perDay(100),
  run: (server, { userId: authorId }, { postId, ...draft }) =>
    commitOptimistically(server.db, async (writes) => {
      const { db, now } = server;
      const { mediaKeys, taggedUserIds, coAuthorId } = draft;
      const shownIn = paths.post(postId);
      const [[earlier], named] = await Promise.all([
        readAll(db, shownIn),
        checkNamed(db, authorId, taggedUserIds.concat(coAuthorId ?? [])),
      ]);
      if (earlier.exists)
        return earlier.get('authorId') === authorId ? DONE : refuse('not-allowed');
      if (!named.ok) return named;
      // Or someone would be named on a post that they can neither see nor take their name off.
      const seeing = await Promise.all(
        taggedUserIds.map((id) => maySeeProfile(server, id, authorId)),
      );
      if (seeing.includes(false)) return refuse('tag-needs-follower');

      const photos = await Promise.all(
        mediaKeys.map((key) =>
          bindUpload(db, writes, key, { ownerId: authorId, shownIn, kinds: ['image'] }),
        ),
      );
      const cover = photos.find(({ ok }) => !ok) ?? photos[0] ?? refuse('post-photo-count');
      if (!cover.ok) return cover;

      const post = postSchema.encode({
        ...draft,
        id: postId,
        authorId,
        coAuthorState: coAuthorId ? 'pending' : null,
        ownerIds: [authorId],
        aspect: albumAspectOf(cover.value),
        createdAt: now(),
      });
      writes.create(earlier.ref, post);
      const activity = { postId, actorId: authorId };
      for (const userId of taggedUserIds)
        tell(server, writes, userId, { ...activity, kind: 'tag' });
      if (coAuthorId) tell(server, writes, coAuthorId, { ...activity, kind: 'coAuthorInvite' });
      return DONE;
    }),
};
