// Reads the library of sounds.
import { orderBy, query, where, type Query } from 'firebase/firestore';
import { collections, paths } from '@domain/paths';
import { librarySoundSchema, type LibrarySound } from '@domain/reels/sound';
import { refuse, succeed, type Result } from '@domain/result';
import { isFoundBy, searchesFor, termsOf } from '@domain/searchTerms';
import type { Database } from '../core/database';
import { pagesOf, type FetchPage } from '../core/pages';

/** All that are offered, until enough has been typed to search by. */
export function searchSounds(database: Database, typed: string): FetchPage<LibrarySound> {
  const terms = [...new Set(searchesFor(typed).flat())];
  const matching = terms.length === 0 ? [] : [where('searchTerms', 'array-contains-any', terms)];
  const offered = (): Query =>
    query(
      database.collection(collections.sounds),
      where('isOffered', '==', true),
      ...matching,
      orderBy('title'),
    );
  return pagesOf(
    database,
    offered,
    librarySoundSchema,
    ({ title, artist }) => terms.length === 0 || isFoundBy(typed, [title, artist].flatMap(termsOf)),
  );
}

export async function fetchOfferedSound(
  database: Database,
  id: string,
): Promise<Result<LibrarySound>> {
  const fetched = await database.fetchDocument(paths.sound(id));
  if (!fetched.ok) return fetched;
  const [sound] = database.decode([fetched.value], librarySoundSchema);
  return sound?.isOffered ? succeed(sound) : refuse('sound-withdrawn');
}
