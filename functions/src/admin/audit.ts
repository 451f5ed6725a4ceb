// The record of what the operator changed, committed with the change itself.
import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

export function writeAudit(
  { db, now }: Server,
  writes: Writes,
  action: string,
  details: object,
): void {
  writes.create(db.doc(paths.audit(randomUUID())), { action, details, createdAt: new Date(now()) });
}
