// Ends a suspension early.
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { auditModerator } from './auditModerator';

export const liftSuspension: Handler<'moderation.lift'> = {
  rateLimit: perHour(600),
  role: 'moderator',
  run: (server, caller, { userId }) =>
    commitOptimistically(server.db, async (writes) => {
      const [account] = await readAll(server.db, paths.account(userId));
      if (!account.get('suspension')) return DONE;
      writes.update(account.ref, { suspension: null }, unchangedSince(account));
      auditModerator(server, writes, 'lift', { moderatorId: caller.userId, userId });
      return DONE;
    }),
};
