// Finds decided cases, by who they are about or by the words of what was reported.
import { orderBy, uniqBy } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { parseUsername } from '@domain/account/profile';
import { caseSchema } from '@domain/moderation/case';
import { collections, paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { isBlank } from '@domain/text';
import { decodeItem, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { searchByName } from '../platform/searchByName';

// Also the most values that one filter takes.
const MAX_FOUND = 30;

async function findDecided(db: Firestore, query: string): Promise<QueryDocumentSnapshot[]> {
  // Only a decided case has this field.
  const latest = db.collection(collections.cases).orderBy('expiresAt', 'desc').limit(MAX_FOUND);
  if (isBlank(query)) return (await latest.get()).docs;

  const username = parseUsername(query);
  const [byWords, exact, named] = await Promise.all([
    searchByName(latest, query, MAX_FOUND),
    readAll(db, ...(username.ok ? [paths.username(username.value)] : [])),
    searchByName(db.collection(collections.usernames), query, MAX_FOUND - 1),
  ]);
  const authorIds = [...exact, ...named].flatMap((entry) => entry.get('userId') ?? []);
  if (authorIds.length === 0) return byWords;
  return [...byWords, ...(await latest.where('authorId', 'in', authorIds).get()).docs];
}

export const searchCases: Handler<'moderation.searchCases'> = {
  rateLimit: perHour(1200),
  role: 'moderator',
  async run({ db }, _caller, { query }) {
    const found = uniqBy(await findDecided(db, query), ({ id }) => id);
    const latestFirst = orderBy(found, [(stored) => stored.get('expiresAt').valueOf()], ['desc']);
    return succeed(latestFirst.flatMap((stored) => decodeItem(stored, caseSchema) ?? []));
  },
};
