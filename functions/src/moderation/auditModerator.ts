// Audits what a moderator did about a member. These entries are also that member's record.
import type { Firestore, Query } from 'firebase-admin/firestore';
import { MODERATOR_ACTIONS, type ModeratorAction } from '@domain/moderation/record';
import { collections } from '@domain/paths';
import { writeAudit } from '../admin/audit';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

/** Newest first. */
export function decisionsAbout(db: Firestore, userId: string): Query {
  return db
    .collection(collections.audit)
    .where('details.userId', '==', userId)
    .where('action', 'in', MODERATOR_ACTIONS)
    .orderBy('createdAt', 'desc');
}

/** It holds ids and no names, because the audit outlives both accounts. */
export function auditModerator(
  server: Server,
  writes: Writes,
  action: ModeratorAction,
  details: { moderatorId: string; userId: string },
): void {
  writeAudit({ ...server, staffName: details.moderatorId }, writes, action, details);
}
