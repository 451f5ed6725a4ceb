// Finds the documents whose `searchTerms` hold every word that was typed, in any order.
import { uniqBy } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { isFoundBy, searchesFor } from '@domain/searchTerms';

/** Firestore matches one term at a time, so each word is asked for, and the rarest finds it. */
export async function searchByName(
  source: Query,
  typed: string,
  maxFound: number,
): Promise<QueryDocumentSnapshot[]> {
  const answers = await Promise.all(
    searchesFor(typed).map((terms) =>
      source.where('searchTerms', 'array-contains-any', terms).limit(maxFound).get(),
    ),
  );
  const candidates = answers.flatMap(({ docs }) => docs);
  return uniqBy(candidates, ({ id }) => id)
    .filter((found) => isFoundBy(typed, found.get('searchTerms')))
    .slice(0, maxFound);
}
