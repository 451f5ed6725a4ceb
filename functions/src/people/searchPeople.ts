// Finds people by the start of a word in their name or username.
import { accountSchema } from '@domain/account/account';
import { isMinor } from '@domain/account/birthDate';
import { parseUsername, type Person } from '@domain/account/profile';
import { collections, paths } from '@domain/paths';
import { decodeItem, readAll } from '../platform/documents';
import { searchByName } from '../platform/searchByName';
import type { Server } from '../platform/server';
import { lookUpPeople } from './directory';
import { blockedAmong } from './blocks';

const MAX_FOUND = 20;

/** Someone under 18 is found only by their whole username, so that nobody can browse for them. */
export async function searchPeople(
  { db, now }: Server,
  searcherId: string,
  query: string,
): Promise<Person[]> {
  const docs = await searchByName(db.collection(collections.usernames), query, MAX_FOUND);

  const typed = parseUsername(query);
  const username = typed.ok ? typed.value : null;
  const indexes = new Set([
    ...(username ? [paths.username(username)] : []),
    ...docs.map(({ ref }) => ref.path),
  ]);
  const people = (await lookUpPeople(db, [...indexes])).filter((person) => person !== undefined);
  const ids = people.map(({ id }) => id);
  const [blockedIds, accounts] = await Promise.all([
    blockedAmong(db, searcherId, ids),
    readAll(db, ...ids.map(paths.account)),
  ]);

  const adultIds = accounts.flatMap((account) => {
    const birthDate = decodeItem(account, accountSchema)?.birthDate;
    return birthDate && !isMinor(birthDate, now()) ? account.id : [];
  });
  return people.filter(
    (person) =>
      !blockedIds.has(person.id) && (adultIds.includes(person.id) || person.username === username),
  );
}
