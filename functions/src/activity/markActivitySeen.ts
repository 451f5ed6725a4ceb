// Remembers how far the member has read their Activity list, for all their devices.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const markActivitySeen: Handler<'account.markActivitySeen'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  async run({ db, now }, { userId, account }, { upTo }) {
    const seenAt = Math.min(upTo, now());
    if (seenAt > account.activitySeenAt) {
      await db.doc(paths.account(userId)).update({ activitySeenAt: new Date(seenAt) });
    }
    return DONE;
  },
};
