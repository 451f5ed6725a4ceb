// What comes after a like, a comment or a gift has committed.
import type { Signal } from '@domain/reels/interests';
import type { Server } from '../platform/server';
import { KINDS, type SeenPiece } from './pieces';
import { rollUpTotals } from './totals';

export async function followUp(
  server: Server,
  userId: string,
  { piece, snapshot }: SeenPiece,
  signal: Signal,
): Promise<void> {
  await Promise.all([
    rollUpTotals(server.db, piece),
    KINDS[piece.kind].onEngaged?.(server, userId, snapshot, signal),
  ]);
}
