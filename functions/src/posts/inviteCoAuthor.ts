// Invites a co-author to a published post. Nobody who declined or left it is asked again.
import { paths } from '@domain/paths';
import { postSchema } from '@domain/posts/post';
import { DONE, refuse } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perDay } from '../platform/rateLimit';
import { mayName } from './checkNamed';
import { takeBack, tell } from './postActivity';

export const inviteCoAuthor: Handler<'posts.invite'> = {
  rateLimit: perDay(100),
  run: (server, { userId }, { postId, coAuthorId }) =>
    commitOptimistically(server.db, async (writes) => {
      const [stored] = await readAll(server.db, paths.post(postId));
      const post = decode(stored, postSchema);
      if (post?.authorId !== userId) return refuse('piece-gone');
      if (post.coAuthorState === 'pending' || post.coAuthorState === 'accepted')
        return post.coAuthorId === coAuthorId ? DONE : refuse('not-allowed');
      const named = await mayName(server, userId, { taggedUserIds: [], coAuthorId });
      if (!named.ok) return named;
      const declinedIds: string[] = [stored.get('declinedIds') ?? [], post.coAuthorId ?? []].flat();
      if (declinedIds.includes(coAuthorId)) return refuse('already-declined');

      writes.update(
        stored.ref,
        { coAuthorId, coAuthorState: 'pending', declinedIds },
        unchangedSince(stored),
      );
      takeBack(server.db, writes, userId, { kind: 'coAuthorDeclined', postId });
      tell(server, writes, coAuthorId, { kind: 'coAuthorInvite', postId, actorId: userId });
      return DONE;
    }),
};
