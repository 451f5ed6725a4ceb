// Small requests that are safe to repeat, such as a like. Each waits in the vault until the server
// has answered it, so it outlasts a lost connection and the app.
import type { Result } from '@domain/result';
import { takeTurns } from '@/utils/takeTurns';
import { insist } from './core/insist';
import type { MemberContext } from './core/memberContext';
import type { Shelf } from './storage/vault';

export interface Errands<Wish> {
  /** A later wish about the same subject takes the place of this one. */
  send(subject: string, wish: Wish): Promise<Result>;
  /** What an earlier run of the app left, for its owner to send again. */
  leftOver(): Promise<Wish[]>;
}

export function createErrands<Wish>(
  context: MemberContext,
  shelf: Shelf<Wish>,
  deliver: (wish: Wish) => Promise<Result>,
): Errands<Wish> {
  const inTurn = takeTurns();
  const latest = new Map<string, Wish>();

  return {
    send(subject, wish) {
      latest.set(subject, wish);
      // On a full phone it still goes, unless the app is closed first.
      context.scope.run(shelf.put(subject, wish));
      return inTurn(subject, async () => {
        const answer = await insist(context, () => deliver(wish));
        if (latest.get(subject) === wish && !context.scope.isClosed()) {
          latest.delete(subject);
          await shelf.remove(subject);
        }
        return answer;
      });
    },
    async leftOver() {
      const saved = [...(await shelf.readAll())];
      return saved.filter(([subject]) => !latest.has(subject)).map(([, wish]) => wish);
    },
  };
}
