// Repeats a request that is safe to repeat until the server answers it, one way or the other.
import type { Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import type { MemberContext } from './memberContext';

const FIRST_PAUSE_MS = SECOND_MS;
const MAX_PAUSE_MS = 15 * SECOND_MS;
// The timeout grows with the backoff, for slow links.
const TIMEOUT_IN_BACKOFFS = 10;

export async function withRetry<Value>(
  { connection, scope }: Pick<MemberContext, 'connection' | 'scope'>,
  request: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(2 * pauseMs, MAX_PAUSE_MS)) {
    await connection.whenOnline();
    // A read on a connection that has gone silent would wait for ever. Reconnecting ends it.
    const stopWaiting = scope.after(pauseMs * TIMEOUT_IN_BACKOFFS, connection.reconnect);
    const answer = await request().finally(stopWaiting);
    if (answer.ok || answer.reason !== 'unreachable') return answer;
    await scope.sleep(pauseMs);
  }
}
