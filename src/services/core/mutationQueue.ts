// Small writes that are safe to repeat, such as a like. Each waits in the durable store until the
// server has answered it, so it outlasts a lost connection, the app and the session.
import { sortBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { chosenAtSchema } from '@domain/choice';
import type { Refusal, Result } from '@domain/result';
import type { Instant } from '@domain/time';
import { takeTurns } from '@/utils/takeTurns';
import type { DurableStore } from '../storage/durableStore';
import type { SendRequest } from './api';
import type { Clock } from './clock';
import type { Connection } from './connection';
import { withRetry } from './retry';
import type { Scope } from './scope';

interface MutationKind<Input> {
  /** Of its table in the durable store. */
  name: string;
  schema: z.ZodType<Input>;
  /** The last mutation for a key wins. */
  keyOf(input: Input): string;
  /** Mutations in one lane are sent in order. By default each key is a lane. */
  laneOf?(input: Input): string;
  /** `chosenAt` is by the server's clock, so that two devices' choices can be compared. */
  send(input: Input, chosenAt: Instant): Promise<Result<unknown>>;
  /** Also for one that an earlier run of the app left. */
  onQueued?(input: Input): void;
  onRefused?(input: Input, refusal: Refusal): unknown;
}

export interface Mutations<Input> {
  /** What the server has not answered yet, by key. Screens lay it over the server's data. */
  pending: StoreApi<Record<string, Input>>;
  add(input: Input): void;
}

export interface MutationQueue {
  /** The latest that the member should hear of. */
  refused: StoreApi<{ refusal: Refusal | null }>;
  define<Input extends object>(kind: MutationKind<Input>): Mutations<Input>;
  /** Queues what an earlier run left, for every kind that has been defined. */
  restore(): Promise<unknown>;
}

interface Parts {
  clock: Clock;
  connection: Connection;
  durableStore: DurableStore;
  request: SendRequest;
  scope: Scope;
}

export function createMutationQueue(parts: Parts): MutationQueue {
  const { clock, connection, durableStore, request, scope } = parts;
  const refused: MutationQueue['refused'] = createStore(() => ({ refusal: null }));
  const restorers: (() => Promise<void>)[] = [];
  const checkClock = once(async () => {
    await connection.whenOnline();
    if (!clock.isChecked()) await withRetry(parts, () => request('chats.tellTime', {}));
  });

  function define<Input extends object>(kind: MutationKind<Input>): Mutations<Input> {
    const { keyOf, laneOf = keyOf } = kind;
    const rowSchema = z.intersection(kind.schema, z.object({ chosenAt: chosenAtSchema }));
    const table = durableStore.table(kind.name, rowSchema);
    const pending = createStore<Record<string, Input>>(() => ({}));
    const inLane = takeTurns();

    async function send(input: Input, deviceTime: Instant): Promise<void> {
      const key = keyOf(input);
      const isLatest = (): boolean => pending.getState()[key] === input && !scope.isClosed();
      await checkClock();
      await connection.whenOnline();
      if (!isLatest()) return;
      const chosenAt = clock.now() - Math.max(0, Date.now() - deviceTime);
      const answer = await withRetry(parts, () => kind.send(input, chosenAt));
      if (!isLatest()) return;

      pending.setState((all) => omit(all, [key]), true);
      await Promise.all([table.remove(key), !answer.ok && kind.onRefused?.(input, answer)]);
      if (!answer.ok && answer.reason !== 'superseded') refused.setState({ refusal: answer });
    }

    function enqueue(input: Input, deviceTime: Instant): void {
      pending.setState({ [keyOf(input)]: input });
      kind.onQueued?.(input);
      scope.run(inLane(laneOf(input), () => send(input, deviceTime)));
    }

    restorers.push(async () => {
      const rows = sortBy([...(await table.readAll()).values()], ['chosenAt']);
      for (const row of rows) enqueue(kind.schema.parse(row), row.chosenAt ?? Date.now());
    });

    return {
      pending,
      add(input) {
        const chosenAt = Date.now();
        // On a full phone it still goes, unless the app is closed first.
        scope.run(table.put(keyOf(input), { ...input, chosenAt }));
        enqueue(input, chosenAt);
      },
    };
  }

  return { refused, define, restore: () => Promise.all(restorers.map((restore) => restore())) };
}
