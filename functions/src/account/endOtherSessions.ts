// Signs every other device out, at once and whatever token it holds.
import { sessionsEndedAt } from '@domain/account/sessions';
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const endOtherSessions: Handler<'account.endOtherSessions'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  async run({ db, now }, { userId, authTime }) {
    await db.doc(paths.account(userId)).update({ endedSessions: sessionsEndedAt(now(), authTime) });
    return DONE;
  },
};
