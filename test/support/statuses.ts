// Statuses for tests, and what is in someone's rings.
import { collections } from '@domain/paths';
import { shareStatusAs } from '../../dev/samples/statuses';
import { db, server } from './fixtures';

/** Resolves to what was published, with its `statusId`. */
export const newStatus = (author, sketch = {}) =>
  shareStatusAs(server, author.id, { text: 'هلو', ...sketch });

export async function statusIdsFor({ id }) {
  const { docs } = await db.collection(collections.rings(id)).get();
  return docs.flatMap((ring) => Object.keys(ring.get('pointers'))).sort();
}
