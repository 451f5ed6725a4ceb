// One step of a migration.
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import type { Writes } from '../platform/commit';
import type { Server } from '../platform/server';

export interface MigrationStep {
  /** Stored with the progress, so it never changes. */
  name: string;
  toFormat: number;
  /** Equality filters only, since it is paged by path. */
  documents(db: Firestore): Query;
  /** Members are at work meanwhile, and it may meet a document twice. */
  migrate(server: Server, writes: Writes, document: DocumentSnapshot): void | Promise<void>;
}
