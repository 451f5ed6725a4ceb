// Restores one field of a store from the cache, then saves it whenever it changes.
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { bucketOf } from '@/utils/bucketOf';
import type { Cache } from './cache';

const SHARDS = 16;

export async function mirrorValue<State, Field extends keyof State & string>(
  cache: Cache,
  store: StoreApi<State>,
  field: Field,
  schema: z.ZodType<State[Field]>,
): Promise<void> {
  const saved = await cache.read(field, schema);
  if (saved !== null) store.setState((state) => ({ ...state, [field]: saved }));
  store.subscribe((state, previous) => {
    if (state[field] !== previous[field]) cache.write(field, () => state[field]);
  });
}

/** Spread over several rows, so that one change rewrites little and no row nears Android's 2 MB. */
export async function mirrorTable<
  Field extends string,
  Row,
  State extends Record<Field, Record<string, Row>>,
>(cache: Cache, store: StoreApi<State>, field: Field, rowSchema: z.ZodType<Row>): Promise<void> {
  const keyOf = (shard: number): string => `${field}/${shard}`;
  const keys = Array.from({ length: SHARDS }, (_, shard) => keyOf(shard));
  const shards = await cache.readMany(keys, z.record(z.string(), z.unknown()));

  const table: Record<string, Row> = {};
  for (const [id, saved] of [...shards.values()].flatMap((shard) => Object.entries(shard))) {
    const parsed = rowSchema.safeParse(saved);
    if (parsed.success) table[id] = parsed.data;
    else cache.reportDamage();
  }
  store.setState((state) => ({ ...state, [field]: table }));

  function rowsOf(shard: number): Record<string, Row> {
    const rows = Object.entries(store.getState()[field]);
    return Object.fromEntries(rows.filter(([id]) => bucketOf(id, SHARDS) === shard));
  }

  store.subscribe(({ [field]: rows }, { [field]: previous }) => {
    if (rows === previous) return;
    for (const id of [...Object.keys(rows), ...Object.keys(previous)]) {
      if (rows[id] === previous[id]) continue;
      const shard = bucketOf(id, SHARDS);
      cache.write(keyOf(shard), () => rowsOf(shard));
    }
  });
}
