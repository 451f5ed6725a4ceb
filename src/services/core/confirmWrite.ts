// For a direct write that someone is waiting on. Unanswered, it would neither resolve nor reject.
import type { WriteBatch } from 'firebase/firestore';
import { refuse, type Result } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import type { MemberContext } from './memberContext';

const DEADLINE_MS = 15 * SECOND_MS;

export async function confirmWrite(
  { connection, database, scope }: MemberContext,
  fill: (batch: WriteBatch) => unknown,
): Promise<Result> {
  if (connection.isOffline()) return refuse('offline');
  return Promise.race([
    database.commit(fill),
    scope.sleep(DEADLINE_MS).then(() => refuse('unreachable')),
  ]);
}
