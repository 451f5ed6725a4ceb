// Takes messages off the device when their time is up, with or without a network.
import type { Message } from '@domain/chats/message';
import { hasExpired } from '@domain/chats/timer';
import { hasPassed, MINUTE_MS } from '@domain/time';
import type { ChatsStore } from '@/stores/chatsStore';
import { withRetry } from '../core/retry';
import type { MemberContext } from '../core/memberContext';

// A timer knows nothing of a sleeping phone or a corrected clock, so none is set for long.
const MAX_WAIT_MS = MINUTE_MS;
const TRUST_CLOCK_FOR_MS = 10 * MINUTE_MS;

export interface Expiry {
  /** Resolves once what is already overdue has gone. */
  start(): Promise<void>;
  /** Brings back messages that only a fast clock made look expired. */
  doubleCheck(chatId: string, vanished: Message[]): Promise<void>;
}

export function createExpiry(
  context: MemberContext,
  store: ChatsStore,
  chats: { prune(chatId: string): Promise<void>; reload(chatId: string): Promise<void> },
): Expiry {
  const { attention, request, clock, scope } = context;
  let armedFor = Infinity;
  let disarm: (() => void) | undefined;
  let clockCheck: { at: number; done: Promise<unknown> } | undefined;

  async function pruneOverdue(): Promise<void> {
    const overdue = Object.values(store.getState().summaries).filter(({ nextExpiryAt }) =>
      hasPassed(nextExpiryAt ?? Infinity, clock.now()),
    );
    await Promise.all(overdue.map(({ id }) => chats.prune(id)));
    armedFor = Infinity;
    arm();
  }

  function arm(): void {
    const deadlines = Object.values(store.getState().summaries).map(
      (chat) => chat.nextExpiryAt ?? Infinity,
    );
    const nearest = Math.min(...deadlines);
    if (nearest >= armedFor) return;
    armedFor = nearest;
    disarm?.();
    const waitMs = Math.min(Math.max(0, nearest - clock.now()), MAX_WAIT_MS);
    disarm = scope.after(waitMs, () => scope.run(pruneOverdue()));
  }

  return {
    start() {
      store.subscribe((state, previous) => state.summaries !== previous.summaries && arm());
      scope.onClose(attention.subscribe(() => scope.run(pruneOverdue())));
      return pruneOverdue();
    },
    async doubleCheck(chatId, vanished) {
      const expired = vanished.filter((message) => hasExpired(message, clock.now()));
      if (expired.length === 0) return;
      if (!clockCheck || Math.abs(Date.now() - clockCheck.at) > TRUST_CLOCK_FOR_MS) {
        clockCheck = {
          at: Date.now(),
          done: withRetry(context, () => request('chats.tellTime', {})),
        };
      }
      await clockCheck.done;
      if (expired.some((message) => !hasExpired(message, clock.now()))) await chats.reload(chatId);
    },
  };
}
