// What a shared card shows, for a reader who may see the piece itself.
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { KINDS, readPiece } from './pieces';

export const previewPiece: Handler<'engagement.preview'> = {
  rateLimit: perHour(3000),
  allowsSuspended: true,
  async run(server, { userId }, { piece }) {
    const seen = await readPiece(server, userId, piece);
    if (!seen.ok) return seen;
    const { authorId, snapshot } = seen.value;
    const caption = String(snapshot.get('caption'));
    return succeed({ authorId, caption, coverKey: KINDS[piece.kind].coverKey(snapshot) });
  },
};
