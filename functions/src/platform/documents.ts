// Typed reads of documents.
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import type { z } from 'zod';

type SnapshotsOf<Paths extends string[]> = { [Index in keyof Paths]: DocumentSnapshot };

/** One round trip, one consistent moment, and no locks. */
export async function readAll<Paths extends string[]>(
  db: Firestore,
  ...paths: Paths
): Promise<SnapshotsOf<Paths>> {
  const snapshots = paths.length > 0 ? await db.getAll(...paths.map((path) => db.doc(path))) : [];
  return snapshots as SnapshotsOf<Paths>;
}

export function decode<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value | null {
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

/** For an item of a list. A malformed one is logged and counts as missing, so the rest still show. */
export function decodeItem<Value>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Value>,
  fields: unknown = snapshot.data(),
): Value | null {
  if (!snapshot.exists) return null;
  const parsed = schema.safeParse(fields);
  if (!parsed.success) logger.error('Malformed document', { path: snapshot.ref.path });
  return parsed.data ?? null;
}

export async function readOne<Value>(
  db: Firestore,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return decode(await db.doc(path).get(), schema);
}
