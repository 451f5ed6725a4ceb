// Firestore takes 500 writes a second on an index that is ordered by time alone. A random shard
// in front of the time multiplies that. firestore.rules holds the same count.
import { randomInt, range } from 'es-toolkit/math';

export const SHARDS = range(16);

export function anyShard(): number {
  return randomInt(SHARDS.length);
}
