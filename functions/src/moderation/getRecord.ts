// A member's standing, and what moderators have done about them before.
import { accountSchema, isSuspended, isUnderAge } from '@domain/account/account';
import { recordEntrySchema } from '@domain/moderation/record';
import { collections, paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { storedInstant } from '@domain/time';
import { readOne } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { countOf } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { decisionsAbout } from './auditModerator';

const MAX_ENTRIES = 20;

export const getRecord: Handler<'moderation.getRecord'> = {
  rateLimit: perHour(1200),
  role: 'moderator',
  async run({ db, now }, _caller, { userId }) {
    const cases = db.collection(collections.cases).where('authorId', '==', userId);
    const [account, openCaseCount, audited] = await Promise.all([
      readOne(db, paths.account(userId), accountSchema),
      countOf(cases.where('state', '==', 'open')),
      decisionsAbout(db, userId).limit(MAX_ENTRIES).get(),
    ]);
    if (!account) return succeed(null);
    return succeed({
      joinedAt: account.createdAt,
      isMinor: isUnderAge(account, now()),
      suspension: isSuspended(account, now()) ? account.suspension : null,
      openCaseCount,
      entries: audited.docs.map((entry) => {
        const { action, details, createdAt } = entry.data();
        return recordEntrySchema.parse({
          ...details,
          id: entry.id,
          action,
          at: storedInstant.parse(createdAt),
        });
      }),
    });
  },
};
