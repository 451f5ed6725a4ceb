// The device's copy of what the server has. Writes are batched, and old history makes way.
import type { z } from 'zod';
import type { KeyValueStorage } from '@/types/device';
import { takeTurns } from '@/utils/takeTurns';
import type { Scope } from '../core/scope';
import { createEvictor } from './evictor';
import { openRows, type Rows } from './rows';

const FLUSH_AFTER_MS = 250;

interface Staged {
  getValue(): unknown;
  isEvictable: boolean;
}

export interface Cache extends Pick<Rows, 'read' | 'readMany'> {
  /** `getValue` is called when the row is saved, so a burst of changes is serialised once. */
  write(key: string, getValue: () => unknown, options?: { isEvictable: true }): void;
  /** Resolves once everything written so far is on the device. */
  saved(): Promise<void>;
  /** Evicts some history. False when there was none left. */
  makeRoom(): Promise<boolean>;
  /** A row could not be read, so the sync cursors overstate what the device holds. */
  isDamaged(): boolean;
  reportDamage(): void;
}

export function createCache(storage: KeyValueStorage, prefix: string, scope: Scope): Cache {
  const staged = new Map<string, Staged>();
  const waiting: (() => void)[] = [];
  const inTurn = takeTurns();
  let isFlushDue = false;
  let isDamaged = false;
  const reportDamage = (): void => void (isDamaged = true);
  const rows = openRows(storage, prefix, reportDamage);
  const evictor = createEvictor(rows);

  async function save(batch: [string, Staged][]): Promise<boolean> {
    const serialised = batch.map(([key, { getValue, isEvictable }]) => ({
      key,
      isEvictable,
      json: JSON.stringify(getValue()),
    }));
    await evictor.track(serialised.filter((row) => row.isEvictable));
    do {
      if (scope.isClosed()) return false;
      const kept = serialised.filter(({ key, isEvictable }) => !isEvictable || evictor.keeps(key));
      const entries = kept.map(({ key, json }): [string, string] => [key, json]);
      if (await rows.writeJson([evictor.indexRow(), ...entries])) return true;
    } while (await evictor.evictHalf());
    return false;
  }

  async function flush(): Promise<void> {
    isFlushDue = false;
    const batch = [...staged];
    const waiterCount = waiting.length;
    // What could not be saved stays staged for the next flush.
    if (batch.length > 0 && !(await save(batch))) return;
    for (const [key, entry] of batch) if (staged.get(key) === entry) staged.delete(key);
    for (const resolve of waiting.splice(0, waiterCount)) resolve();
  }

  function flushSoon(): void {
    if (isFlushDue) return;
    isFlushDue = true;
    scope.after(FLUSH_AFTER_MS, () => scope.run(inTurn(prefix, flush)));
  }

  return {
    async read<Value>(key: string, schema: z.ZodType<Value>) {
      const unsaved = staged.get(key);
      return unsaved ? (unsaved.getValue() as Value) : rows.read(key, schema);
    },
    readMany: rows.readMany,
    write(key, getValue, options) {
      staged.set(key, { getValue, isEvictable: options?.isEvictable ?? false });
      flushSoon();
    },
    saved() {
      flushSoon();
      return new Promise((resolve) => waiting.push(resolve));
    },
    makeRoom: () => inTurn(prefix, evictor.evictHalf),
    isDamaged: () => isDamaged,
    reportDamage,
  };
}
