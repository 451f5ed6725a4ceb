// Typed reads of documents.
import { chunk } from 'es-toolkit';
import { FieldPath, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import type { z } from 'zod';

/** The most that Firestore's `in` takes. */
export const VALUES_PER_QUERY = 30;

type SnapshotsOf<Paths extends string[]> = { [Index in keyof Paths]: DocumentSnapshot };

/** One round trip, one consistent moment, and no locks. */
export async function readAll<Paths extends string[]>(
  db: Firestore,
  ...paths: Paths
): Promise<SnapshotsOf<Paths>> {
  const snapshots = paths.length > 0 ? await db.getAll(...paths.map((path) => db.doc(path))) : [];
  return snapshots as SnapshotsOf<Paths>;
}

/** For documents that are mostly absent. A query is billed only for those that it finds. */
export async function readExisting(
  db: Firestore,
  collectionId: string,
  paths: string[],
): Promise<Map<string, DocumentSnapshot>> {
  // A query costs at least one read, so it saves nothing on a pair.
  async function find(some: string[]): Promise<DocumentSnapshot[]> {
    if (some.length <= 2) return (await readAll(db, ...some)).filter(({ exists }) => exists);
    const named = db.collectionGroup(collectionId).where(FieldPath.documentId(), 'in', some);
    return (await named.get()).docs;
  }
  const pages = await Promise.all(chunk(paths, VALUES_PER_QUERY).map(find));
  return new Map(pages.flat().map((found) => [found.ref.path, found]));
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
