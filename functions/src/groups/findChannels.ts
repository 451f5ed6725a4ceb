// Finds channels by name, the largest first.
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { groupPreviewSchema, type GroupPreview } from '@domain/groups/group';
import { collections } from '@domain/paths';
import { succeed } from '@domain/result';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { searchByName } from '../platform/searchByName';

const MAX_FOUND = 30;

export function previewsOf(groups: QueryDocumentSnapshot[]): GroupPreview[] {
  return groups.flatMap(
    (found) => decodeItem(found, groupPreviewSchema, { ...found.data(), id: found.id }) ?? [],
  );
}

export const findChannels: Handler<'groups.findChannels'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, _caller, { query }) {
    const largestFirst = db.collection(collections.conversations).orderBy('memberCount', 'desc');
    return succeed(previewsOf(await searchByName(largestFirst, query, MAX_FOUND)));
  },
};
