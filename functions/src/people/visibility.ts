// Whose reels, posts, counts and follow lists a member may see. Every way of seeing them asks here.
import { accountSchema, isPrivateAccount } from '@domain/account/account';
import { paths } from '@domain/paths';
import { decodeItem, readAll } from '../platform/documents';
import type { Server } from '../platform/server';
import { isBlock, readEdgePairs, type EdgePair } from './blocks';

/** `hidden` is the viewer's own "Don't show this account", which only feeds honour. */
export type Barrier = 'blocked' | 'hidden' | 'private';

/** A follow from before accounts could be private counts for a teenager only if it is a contact's. */
export function isChosenFollower({ own, theirs }: EdgePair): boolean {
  return own?.get('isApproved') === true || theirs?.get('isContact') === true;
}

/** What stands between the viewer and each owner. An owner with nothing in the way has no entry. */
export async function barriersTo(
  { db, now }: Server,
  viewerId: string,
  ownerIds: string[],
  { isFeed = false } = {},
): Promise<Map<string, Barrier>> {
  const ids = [...new Set(ownerIds)].filter((id) => id !== viewerId);
  const [pairs, accounts] = await Promise.all([
    readEdgePairs(db, viewerId, ids),
    readAll(db, ...ids.map(paths.account)),
  ]);

  const barriers = new Map<string, Barrier>();
  for (const stored of accounts) {
    const pair = pairs.get(stored.id);
    if (!pair) continue;
    const account = decodeItem(stored, accountSchema);
    // One that cannot be read may be private.
    const isPrivate = account ? isPrivateAccount(account, now()) : stored.exists;
    const isFollower =
      pair.own?.get('isFollowed') && (account?.isPrivate || isChosenFollower(pair));
    if (isBlock(pair)) barriers.set(stored.id, 'blocked');
    else if (isPrivate && !isFollower) barriers.set(stored.id, 'private');
    else if (isFeed && pair.own?.get('isHidden')) barriers.set(stored.id, 'hidden');
  }
  return barriers;
}

export async function maySeeProfile(
  server: Server,
  viewerId: string,
  ownerId: string,
): Promise<boolean> {
  return (await barriersTo(server, viewerId, [ownerId])).size === 0;
}
