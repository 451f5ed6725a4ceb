// Keeps the cache's evictable rows within a budget, dropping the least recently written first.
import { once } from 'es-toolkit/function';
import { z } from 'zod';
import type { Rows } from './rows';

// Android gives AsyncStorage 6 MB in all, and the outbox must always fit beside the history.
const BUDGET_BYTES = 3_000_000;
// Arabic script takes two bytes a character.
const BYTES_PER_CHARACTER = 2;
const INDEX_KEY = 'evictable';
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export interface Evictor {
  /** Counts rows that are about to be written, and evicts down to the budget. */
  track(incoming: { key: string; json: string }[]): Promise<void>;
  keeps(key: string): boolean;
  /** False when there was nothing left to evict. */
  evictHalf(): Promise<boolean>;
  indexRow(): [string, string];
}

export function createEvictor(rows: Rows): Evictor {
  let bytesByKey = new Map<string, number>();
  const loadIndex = once(async () => {
    bytesByKey = new Map(await rows.read(INDEX_KEY, indexSchema));
  });
  const totalBytes = (): number => [...bytesByKey.values()].reduce((sum, bytes) => sum + bytes, 0);

  async function evictDownTo(budgetBytes: number): Promise<boolean> {
    const evicted: string[] = [];
    let excessBytes = totalBytes() - budgetBytes;
    for (const [key, bytes] of bytesByKey) {
      if (excessBytes <= 0) break;
      excessBytes -= bytes;
      bytesByKey.delete(key);
      evicted.push(key);
    }
    await rows.remove(evicted);
    return evicted.length > 0;
  }

  return {
    async track(incoming) {
      await loadIndex();
      for (const { key, json } of incoming) {
        bytesByKey.delete(key);
        bytesByKey.set(key, json.length * BYTES_PER_CHARACTER);
      }
      await evictDownTo(BUDGET_BYTES);
    },
    keeps: (key) => bytesByKey.has(key),
    async evictHalf() {
      await loadIndex();
      return evictDownTo(totalBytes() / 2);
    },
    indexRow: () => [INDEX_KEY, JSON.stringify([...bytesByKey])],
  };
}
