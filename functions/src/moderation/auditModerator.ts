// Audits what a moderator did about a member. These entries are also that member's record.
import type { ModeratorAction } from '@domain/moderation/record';
import { writeAudit } from '../admin/audit';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

/** It holds ids and no names, because the audit outlives both accounts. */
export function auditModerator(
  server: Server,
  writes: Writes,
  action: ModeratorAction,
  details: { moderatorId: string; userId: string },
): void {
  writeAudit({ ...server, staffName: details.moderatorId }, writes, action, details);
}
