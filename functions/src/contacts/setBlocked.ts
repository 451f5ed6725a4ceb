// Blocks or unblocks someone. A block also ends being a contact and, both ways, following, tags,
// shared posts, likes, comments, requests for money, a shared debt page and the sight of statuses.
import { paths } from '@domain/paths';
import { followsOrAsks } from '@domain/people/reach';
import { DONE, refuse, type Result } from '@domain/result';
import { endBillsBetween } from '../chatMoney/takeDown';
import { unlinkBetween } from '../debts/links';
import {
  clearActivityFrom,
  clearCommentsOnShared,
  clearEngagementOf,
} from '../engagement/clearEngagement';
import { changeEdge, lockEdges, writeEdge } from '../people/edges';
import { endFollow } from '../people/follows';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { untieAll } from '../posts/untiePost';
import { refreshRing } from '../statuses/rings';

const BLOCKED = { isBlocked: true, isContact: false, isCloseFriend: false, mayAnswer: false };

async function block({ db, now }: Server, ownerId: string, otherId: string): Promise<Result> {
  if (ownerId === otherId) return refuse('yourself');
  const [other] = await readAll(db, paths.profile(otherId));
  if (!other.exists) return refuse('person-not-found');

  await db.runTransaction(async (transaction) => {
    const [own, theirs] = await lockEdges(db, transaction, ownerId, otherId);
    const wasContact = own.isContact || (own.isBlocked && own.wasContact);
    writeEdge(db, transaction, { ownerId, otherId, ...BLOCKED, wasContact });
    if (followsOrAsks(own)) endFollow(db, transaction, ownerId, otherId);
    // Their devices sync their edges, so a needless write would tell them of the block.
    if (followsOrAsks(theirs)) endFollow(db, transaction, otherId, ownerId);
    transaction.update(db.doc(paths.profile(ownerId)), { accessChangedAt: now() });
  });
  await Promise.all(
    [
      clearActivityFrom,
      clearCommentsOnShared,
      clearEngagementOf,
      endBillsBetween,
      refreshRing,
      unlinkBetween,
      untieAll,
    ].flatMap((end) => [end(db, ownerId, otherId), end(db, otherId, ownerId)]),
  );
  return DONE;
}

async function unblock({ db }: Server, ownerId: string, otherId: string): Promise<Result> {
  const changed = await changeEdge(db, { ownerId, otherId, isBlocked: false });
  if (changed.ok) await refreshRing(db, otherId, ownerId);
  return changed;
}

export const setBlocked: Handler<'people.setBlocked'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  run: (server, caller, { userId, isBlocked }) =>
    (isBlocked ? block : unblock)(server, caller.userId, userId),
};
