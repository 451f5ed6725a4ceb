// The largest channels that the caller is not in.
import { collections } from '@domain/paths';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { previewsOf } from './findChannels';
import { readGroupIds } from './roster';

const LOOKED_AT = 20;
const MAX_SUGGESTED = 10;

export const suggestChannels: Handler<'groups.suggestChannels'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  async run({ db }, { userId }) {
    const largest = db
      .collection(collections.conversations)
      .where('type', '==', 'channel')
      .where('memberCount', '>', 0)
      .orderBy('memberCount', 'desc')
      .limit(LOOKED_AT);
    const [{ docs }, joinedIds] = await Promise.all([largest.get(), readGroupIds(db, userId)]);
    return succeed(
      previewsOf(docs.filter(({ id }) => !joinedIds.includes(id))).slice(0, MAX_SUGGESTED),
    );
  },
};
