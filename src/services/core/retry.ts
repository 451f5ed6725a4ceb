// The one retry policy, for reads, the mutation queue and the outbox.
import { WRITE_INTERVAL_MS } from '@domain/pacing';
import type { RefusalCode } from '@domain/refusals';
import { isTransient, type Result } from '@domain/result';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import type { Connection } from './connection';
import type { Scope } from './scope';

const AFTER_NO_ANSWER = { firstMs: SECOND_MS, maxMs: 15 * SECOND_MS };
// A server that is failing needs time more than it needs requests.
const AFTER_A_FAULT = { firstMs: 5 * SECOND_MS, maxMs: 2 * MINUTE_MS };
const WHILE_PACED = { firstMs: WRITE_INTERVAL_MS, maxMs: WRITE_INTERVAL_MS };
const WAITS: Partial<Record<RefusalCode, typeof AFTER_NO_ANSWER>> = {
  'server-fault': AFTER_A_FAULT,
  'too-fast': WHILE_PACED,
};
// These say nothing about the request. The member's services are about to close, and what they
// were sending must still be there when they open again.
const ABOUT_THE_SESSION: RefusalCode[] = ['session-ended', 'signed-out', 'update-required'];

/** With jitter, so that phones which failed together do not come back together. */
export function backoffMs(failures: number, reason: RefusalCode): number {
  const { firstMs, maxMs } = WAITS[reason] ?? AFTER_NO_ANSWER;
  return Math.min(firstMs * 2 ** (failures - 1), maxMs) * (0.5 + Math.random());
}

/** Repeats a request that is safe to repeat until the server answers it, one way or the other. */
export async function withRetry<Value>(
  { connection, scope }: { connection: Connection; scope: Scope },
  send: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  for (let failures = 1; ; failures += 1) {
    await connection.whenOnline();
    const answer = await send();
    if (answer.ok) return answer;
    if (!isTransient(answer.reason) && !ABOUT_THE_SESSION.includes(answer.reason)) return answer;
    await scope.sleep(backoffMs(failures, answer.reason));
  }
}
