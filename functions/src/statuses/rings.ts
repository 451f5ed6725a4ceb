// Each viewer has one ring for each author, so that one listener brings them every status.
import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { collectionGroups, collections, paths } from '@domain/paths';
import { edgeSchema, privacySchema, type Approach } from '@domain/people/reach';
import {
  isInAudience,
  ringSchema,
  statusPointerSchema,
  type StatusPointer,
} from '@domain/statuses/status';
import { decode, decodeItem, readAll } from '../platform/documents';
import { forEachPage } from '../platform/sweep';

const viewersPaths = (authorId: string, viewerId: string): string[] => [
  paths.edge(viewerId, authorId),
  paths.settings(viewerId),
];

function approachOf([authors, viewers, settings]: DocumentSnapshot[]): Approach {
  return {
    sendersEdge: edgeSchema.parse(authors?.data() ?? {}),
    recipientsEdge: edgeSchema.parse(viewers?.data() ?? {}),
    audience: (settings && decode(settings, privacySchema))?.whoCanMessage ?? 'nobody',
  };
}

export async function readApproach(
  db: Firestore,
  authorId: string,
  viewerId: string,
): Promise<Approach> {
  return approachOf(
    await readAll(db, paths.edge(authorId, viewerId), ...viewersPaths(authorId, viewerId)),
  );
}

async function point(db: Firestore, status: StatusPointer, viewerIds: string[]): Promise<void> {
  const { id, authorId } = status;
  const change = {
    authorId,
    pointers: { [id]: statusPointerSchema.encode(status) },
    updatedAt: FieldValue.serverTimestamp(),
  };
  const batch = db.batch();
  for (const viewerId of viewerIds) {
    batch.set(db.doc(paths.ring(viewerId, authorId)), change, { merge: true });
  }
  await batch.commit();
}

/** Safe to repeat. */
export async function addToRings(db: Firestore, status: StatusPointer): Promise<void> {
  const { authorId, audience } = status;
  const mark = audience === 'contacts' ? 'isContact' : 'isCloseFriend';
  const chosen = db.collection(collections.edges(authorId)).where(mark, '==', true);
  await point(db, status, [authorId]);
  await forEachPage(chosen, async (edges) => {
    const theirs = await readAll(db, ...edges.flatMap(({ id }) => viewersPaths(authorId, id)));
    const reached = edges.filter((edge, index) =>
      isInAudience(audience, approachOf([edge, ...theirs.slice(2 * index, 2 * index + 2)])),
    );
    await point(
      db,
      status,
      reached.map(({ id }) => id),
    );
  });
}

async function dropPointers(
  db: Firestore,
  rings: DocumentSnapshot[],
  isDropped: (pointer: StatusPointer) => boolean,
): Promise<void> {
  const batch = db.batch();
  for (const ring of rings) {
    const dropped = Object.values(decodeItem(ring, ringSchema)?.pointers ?? {}).filter(isDropped);
    if (dropped.length === 0) continue;
    batch.update(ring.ref, {
      ...Object.fromEntries(dropped.map(({ id }) => [`pointers.${id}`, FieldValue.delete()])),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}

export function takeFromRings(db: Firestore, authorId: string, statusId: string): Promise<void> {
  const rings = db.collectionGroup(collectionGroups.rings).where('authorId', '==', authorId);
  return forEachPage(
    rings,
    (page) => dropPointers(db, page, ({ id }) => id === statusId),
    Infinity,
  );
}

/** Gives one ring the statuses that its viewer may now see, and takes out the rest. */
export async function refreshRing(
  db: Firestore,
  authorId: string,
  viewerId: string,
): Promise<void> {
  const { docs } = await db
    .collection(collections.statuses)
    .where('authorId', '==', authorId)
    .get();
  if (docs.length === 0) return;
  const [[ring], approach] = await Promise.all([
    readAll(db, paths.ring(viewerId, authorId)),
    readApproach(db, authorId, viewerId),
  ]);
  const isSeen = ({ audience }: StatusPointer): boolean => isInAudience(audience, approach);
  await dropPointers(db, [ring], (pointer) => !isSeen(pointer));

  const held = decode(ring, ringSchema)?.pointers ?? {};
  // One with no scene is being removed.
  for (const stored of docs.filter((one) => one.get('scene') && !(one.id in held))) {
    const pointer = decodeItem(stored, statusPointerSchema);
    if (pointer && isSeen(pointer)) await point(db, pointer, [viewerId]);
  }
}
