// A write can commit seconds after its timestamp. If newer ones have filled a listener's window by
// then, the listener never hears of it, so the moments just below the window are read once more.
import { SECOND_MS, type Instant } from '@domain/time';
import type { Scope } from './scope';

const MAX_COMMIT_DELAY_MS = 10 * SECOND_MS;

interface Stretch {
  from: Instant;
  to: Instant;
}

/** Call it with a time that the server had reached, and the oldest that the listener then saw. */
type Recheck = (serverWasAt: Instant, seesBackTo: Instant) => void;

export function createRecheck(scope: Scope, read: (stretch: Stretch) => Promise<unknown>): Recheck {
  let inDoubt: Stretch | null = null;
  let isWorking = false;

  // A burst is read in a few stretches, not once for each change.
  async function work(): Promise<void> {
    isWorking = true;
    while (inDoubt) {
      const stretch = inDoubt;
      inDoubt = null;
      await scope.sleep(MAX_COMMIT_DELAY_MS);
      scope.run(read(stretch));
    }
    isWorking = false;
  }

  return (serverWasAt, to) => {
    const from = serverWasAt - MAX_COMMIT_DELAY_MS;
    if (to <= Math.max(from, 0)) return;
    inDoubt = { from: Math.min(inDoubt?.from ?? from, from), to: Math.max(inDoubt?.to ?? to, to) };
    if (!isWorking) scope.run(work());
  };
}
