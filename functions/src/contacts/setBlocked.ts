// Blocks or unblocks someone. A block also ends being a contact and, both ways, following, tags,
// shared posts, likes, comments and the sight of statuses.
import type { Firestore } from 'firebase-admin/firestore';
import { followActivityIdOf } from '@domain/activity/activity';
import { paths } from '@domain/paths';
import { DONE, refuse, type Result } from '@domain/result';
import { clearEngagementOf } from '../engagement/clearEngagement';
import { changeEdge, lockEdges, writeEdge } from '../people/edges';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { untieAll } from '../posts/untiePost';
import { trimRing } from '../statuses/rings';

const BLOCKED = { isBlocked: true, isContact: false, isCloseFriend: false, isFollowed: false };

async function block(db: Firestore, ownerId: string, otherId: string): Promise<Result> {
  if (ownerId === otherId) return refuse('yourself');
  const [other] = await readAll(db, paths.profile(otherId));
  if (!other.exists) return refuse('person-not-found');

  await db.runTransaction(async (transaction) => {
    const [, theirs] = await lockEdges(db, transaction, ownerId, otherId);
    writeEdge(db, transaction, { ownerId, otherId, ...BLOCKED });
    transaction.delete(db.doc(paths.activity(ownerId, followActivityIdOf(otherId))));
    transaction.delete(db.doc(paths.activity(otherId, followActivityIdOf(ownerId))));
    // Their devices sync their edges, so a needless write would tell them of the block.
    if (theirs.isFollowed) {
      writeEdge(db, transaction, { ownerId: otherId, otherId: ownerId, isFollowed: false });
    }
  });
  await Promise.all(
    [clearEngagementOf, trimRing, untieAll].flatMap((end) => [
      end(db, ownerId, otherId),
      end(db, otherId, ownerId),
    ]),
  );
  return DONE;
}

export const setBlocked: Handler<'people.setBlocked'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  run: ({ db }, caller, { userId, isBlocked }) =>
    isBlocked
      ? block(db, caller.userId, userId)
      : changeEdge(db, { ownerId: caller.userId, otherId: userId, isBlocked }),
};
