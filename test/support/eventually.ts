import { ok } from 'node:assert';
import { setTimeout as wait } from 'node:timers/promises';

/** Repeats an assertion until it holds. The limit only ends a test that would never pass. */
export async function eventually(assertion, limitMs = 90_000) {
  const giveUpAt = performance.now() + limitMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > giveUpAt) throw error;
      await wait(40);
    }
  }
}

export const until = (holds, limitMs?) =>
  eventually(async () => ok(await holds(), String(holds)), limitMs);
