// Small requests that are safe to repeat, such as a like. Each waits in the durable store until the server
// has answered it, so it outlasts a lost connection and the app.
import type { Result } from '@domain/result';
import { takeTurns } from '@/utils/takeTurns';
import { withRetry } from './retry';
import type { MemberContext } from './memberContext';
import type { DurableTable } from '../storage/durableStore';

export interface MutationQueue<Mutation> {
  /** The last write for a key wins. */
  send(subject: string, mutation: Mutation): Promise<Result>;
  /** What an earlier run of the app left, for its owner to send again. */
  leftOver(): Promise<Mutation[]>;
}

export function createMutationQueue<Mutation>(
  context: MemberContext,
  table: DurableTable<Mutation>,
  deliver: (mutation: Mutation) => Promise<Result>,
): MutationQueue<Mutation> {
  const inTurn = takeTurns();
  const latest = new Map<string, Mutation>();

  return {
    send(subject, mutation) {
      latest.set(subject, mutation);
      // On a full phone it still goes, unless the app is closed first.
      context.scope.run(table.put(subject, mutation));
      return inTurn(subject, async () => {
        const answer = await withRetry(context, () => deliver(mutation));
        if (latest.get(subject) === mutation && !context.scope.isClosed()) {
          latest.delete(subject);
          await table.remove(subject);
        }
        return answer;
      });
    },
    async leftOver() {
      const saved = [...(await table.readAll())];
      return saved.filter(([subject]) => !latest.has(subject)).map(([, mutation]) => mutation);
    },
  };
}
