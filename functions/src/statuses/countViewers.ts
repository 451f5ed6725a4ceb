// How many have seen a status, for its author.
import { collections, paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { countOf } from '../platform/paging';
import { perHour } from '../platform/rateLimit';

export const countViewers: Handler<'statuses.countViewers'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  async run({ db }, { userId }, { statusId }) {
    const [status] = await readAll(db, paths.status(statusId));
    if (status.get('authorId') !== userId) return refuse('not-allowed');
    return succeed(await countOf(db.collection(collections.viewings(statusId))));
  },
};
