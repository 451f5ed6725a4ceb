// Reads a status for someone who may see it.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { refuse, succeed, type Result } from '@domain/result';
import { isInAudience, statusSchema, type Status } from '@domain/statuses/status';
import { hasPassed, type Instant } from '@domain/time';
import type { Server } from '../platform/server';
import { readApproach } from './rings';

/** Null for one that has expired, is being removed, or never was. */
export function liveStatusOf(snapshot: DocumentSnapshot, now: Instant): Status | null {
  const status = snapshot.get('scene') ? statusSchema.parse(snapshot.data()) : null;
  return status && !hasPassed(status.expiresAt, now) ? status : null;
}

export async function viewStatus(
  { db, now }: Server,
  viewerId: string,
  snapshot: DocumentSnapshot,
): Promise<Result<Status>> {
  const status = liveStatusOf(snapshot, now());
  if (!status) return refuse('status-gone');
  if (status.authorId === viewerId) return succeed(status);
  const approach = await readApproach(db, status.authorId, viewerId);
  return isInAudience(status.audience, approach) ? succeed(status) : refuse('status-gone');
}
