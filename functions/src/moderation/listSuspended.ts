// The members who are suspended now, the latest first.
import { accountSchema, isSuspended } from '@domain/account/account';
import { collections, paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { unchangedSince } from '../platform/commit';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { forEachPage } from '../platform/sweep';

const PAGE_SIZE = 30;

export const listSuspended: Handler<'moderation.listSuspended'> = {
  rateLimit: perHour(600),
  role: 'moderator',
  async run({ db, now }, _caller, { after }) {
    const paging = { after, size: PAGE_SIZE, pathOf: paths.account, timeField: 'suspension.since' };
    const { items, next } = await newestPage([db.collection(collections.accounts)], paging);
    return succeed({
      items: items.flatMap((stored) => {
        const account = decodeItem(stored, accountSchema);
        return account?.suspension && isSuspended(account, now())
          ? { ...account.suspension, userId: stored.id }
          : [];
      }),
      next,
    });
  },
};

/** Only keeps the list short: a suspension that has run out already counts for nothing. */
export function clearServedSuspensions({ db, now }: Server): Promise<void> {
  const served = db
    .collection(collections.accounts)
    .where('suspension.until', '<=', new Date(now()));
  // One that was renewed since it was read fails its precondition, and rightly stays.
  return forEachPage(served, (page) =>
    Promise.allSettled(
      page.map((one) => one.ref.update({ suspension: null }, unchangedSince(one))),
    ),
  );
}
