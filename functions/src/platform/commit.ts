// Optimistic transactions. Locking reads time out when many requests want one document.
import { setTimeout as wait } from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type Precondition,
  type Transaction,
} from 'firebase-admin/firestore';

const MAX_ATTEMPTS = 60;
const BACKOFF_STEP_MS = 25;
const MAX_BACKOFF_MS = 400;
const CONFLICTS: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
];

export type Writes = Pick<Transaction, 'create' | 'set' | 'update' | 'delete'>;

export function unchangedSince(snapshot: DocumentSnapshot): Precondition {
  return { lastUpdateTime: snapshot.updateTime };
}

function isConflict(error: unknown): boolean {
  return CONFLICTS.includes((error as { code?: unknown }).code);
}

/**
 * `attempt` reads without locks, and protects what it relied on with `create` or
 * `unchangedSince`. If another commit got there first, it runs again.
 */
export async function commitOptimistically<Value>(
  db: Firestore,
  attempt: (writes: Writes) => Promise<Value>,
): Promise<Value> {
  for (let attempts = 1; ; attempts += 1) {
    // A query that lacks its index fails with the same code as a commit that came second.
    let isCommitting = false;
    const prepare = async (writes: Writes): Promise<Value> => {
      const value = await attempt(writes);
      isCommitting = true;
      return value;
    };
    try {
      return await db.runTransaction(prepare, { maxAttempts: 1 });
    } catch (error) {
      if (!isCommitting || !isConflict(error) || attempts === MAX_ATTEMPTS) throw error;
      await wait(Math.random() * Math.min(attempts * BACKOFF_STEP_MS, MAX_BACKOFF_MS));
    }
  }
}
