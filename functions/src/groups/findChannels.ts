// Finds channels by name, the largest first.
import { groupPreviewSchema } from '@domain/groups/group';
import { collections } from '@domain/paths';
import { succeed } from '@domain/result';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { searchByName } from '../platform/searchByName';

const MAX_FOUND = 30;

export const findChannels: Handler<'groups.findChannels'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, _caller, { query }) {
    const largestFirst = db.collection(collections.conversations).orderBy('memberCount', 'desc');
    const docs = await searchByName(largestFirst, query, MAX_FOUND);
    return succeed(
      docs.flatMap(
        (found) => decodeItem(found, groupPreviewSchema, { ...found.data(), id: found.id }) ?? [],
      ),
    );
  },
};
