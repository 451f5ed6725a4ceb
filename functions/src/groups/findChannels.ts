// Finds channels by name, the largest first.
import { groupPreviewSchema } from '@domain/groups/group';
import { collections } from '@domain/paths';
import { succeed } from '@domain/result';
import { termOf } from '@domain/searchTerms';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

const MAX_FOUND = 30;

export const findChannels: Handler<'groups.findChannels'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, _caller, { query }) {
    const term = termOf(query);
    if (term === null) return succeed([]);
    const { docs } = await db
      .collection(collections.conversations)
      .where('searchTerms', 'array-contains', term)
      .orderBy('memberCount', 'desc')
      .limit(MAX_FOUND)
      .get();
    return succeed(
      docs.flatMap(
        (found) => decodeItem(found, groupPreviewSchema, { ...found.data(), id: found.id }) ?? [],
      ),
    );
  },
};
