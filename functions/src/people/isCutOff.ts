// Whether a block stands between two members, whichever of them set it.
import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@domain/paths';
import { readAll } from '../platform/documents';

export async function isCutOff(db: Firestore, oneId: string, otherId: string): Promise<boolean> {
  if (oneId === otherId) return false;
  const edges = await readAll(db, paths.edge(oneId, otherId), paths.edge(otherId, oneId));
  return edges.some((edge) => edge.get('isBlocked') === true);
}
