// For a direct write that someone is waiting on. Unanswered, it would neither resolve nor reject.
import { DONE, refuse, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { refusalOf } from './database';
import type { MemberContext } from './memberContext';

const DEADLINE_MS = 15 * SECOND_MS;

export async function confirmWrite(
  { connection, scope }: MemberContext,
  write: () => Promise<void>,
): Promise<Result> {
  if (connection.isOffline()) return refuse('offline');
  return Promise.race([
    write().then(() => DONE, refusalOf),
    scope.sleep(DEADLINE_MS).then(() => refuse('unreachable')),
  ]);
}
