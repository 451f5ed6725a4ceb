// Stores a post, and tells those who are tagged in it or invited to share it.
import { paths } from '@domain/paths';
import { albumAspectOf, postSchema } from '@domain/posts/post';
import { DONE, refuse } from '@domain/result';
import { bindUpload } from '../media/bind';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import { hashtagFieldOf } from './changePost';
import { mayName } from './checkNamed';
import { tell } from './postActivity';

export const publishPost: Handler<'posts.publish'> = {
  rateLimit: perDay(100),
  run: (server, { userId: authorId }, { postId, ...draft }) =>
    commitOptimistically(server.db, async (writes) => {
      const { db, now } = server;
      const { mediaKeys, taggedUserIds, coAuthorId } = draft;
      const shownIn = paths.post(postId);
      const [[earlier], named] = await Promise.all([
        readAll(db, shownIn),
        mayName(server, authorId, draft),
      ]);
      if (earlier.exists)
        return earlier.get('authorId') === authorId ? DONE : refuse('not-allowed');
      if (!named.ok) return named;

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
      writes.create(earlier.ref, { ...post, ...hashtagFieldOf(draft) });
      const activity = { postId, actorId: authorId };
      for (const userId of taggedUserIds)
        tell(server, writes, userId, { ...activity, kind: 'tag' });
      if (coAuthorId) tell(server, writes, coAuthorId, { ...activity, kind: 'coAuthorInvite' });
      return DONE;
    }),
};
