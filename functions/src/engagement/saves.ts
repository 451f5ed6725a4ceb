// The reels and posts that a member has saved. Nobody else learns of them.
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Piece } from '@domain/engagement/piece';
import type { PageCursor, ServedPage } from '@domain/page';
import { collections, paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { recordChoice } from '../platform/choices';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { readPiece } from './pieces';

export const setSaved: Handler<'engagement.setSaved'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run(server, { userId }, { piece, isSaved, chosenAt }) {
    const { db, now } = server;
    const seen = isSaved ? await readPiece(server, userId, piece) : DONE;
    if (!seen.ok) return seen;
    const [save, piecePath] = [db.doc(paths.save(userId, piece)), paths.piece(piece)];
    return commitOptimistically(db, async (writes) => {
      const recorded = await recordChoice(server, writes, {
        userId,
        subject: `save_${piecePath}`,
        chosenAt,
      });
      if (!recorded.ok) return recorded;
      if (isSaved) writes.set(save, { kind: piece.kind, piecePath, createdAt: new Date(now()) });
      else writes.delete(save);
      return DONE;
    });
  },
};

/** Latest saved first. The caller leaves out what the member may no longer see. */
export async function savedPage(
  db: Firestore,
  userId: string,
  { kind, ...paging }: { kind: Piece['kind']; after: PageCursor | null; size: number },
): Promise<ServedPage<DocumentSnapshot>> {
  const saves = db.collection(collections.saves(userId));
  const { items, next } = await newestPage([saves.where('kind', '==', kind)], {
    ...paging,
    pathOf: (id) => saves.doc(`${kind}_${id}`).path,
  });
  const pieces = await readAll(db, ...items.map((save): string => save.get('piecePath')));
  return {
    items: pieces.filter(({ exists }) => exists),
    next: next && { ...next, id: next.id.replace(`${kind}_`, '') },
  };
}
