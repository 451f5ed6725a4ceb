// The record of what the operator changed, committed with the change itself.
import { randomUUID } from 'node:crypto';
import { paths } from '@domain/paths';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

/** The server, as one of the operator's staff uses it. */
export interface AdminContext extends Server {
  staffName: string;
}

export function writeAudit(
  { db, now, staffName }: AdminContext,
  writes: Writes,
  action: string,
  details: object,
): void {
  const createdAt = new Date(now());
  writes.create(db.doc(paths.audit(randomUUID())), { action, details, staffName, createdAt });
}
