// A reel, as reports and moderators treat it.
import { reelSchema } from '@domain/reels/reel';
import { succeed } from '@domain/result';
import { readPiece } from '../../engagement/pieces';
import type { Reportable } from '../reportable';
import { removeReel } from '../../reels/removeReel';

export const reportableReel: Reportable<'reel'> = {
  async examine(server, { userId }, { id }) {
    const seen = await readPiece(server, userId, { kind: 'reel', id });
    if (!seen.ok) return seen;
    const { authorId, caption, videoKey } = reelSchema.parse(seen.value.snapshot.data());
    return succeed({ authorId, exhibit: { text: caption, mediaKeys: [videoKey] } });
  },

  remove: (server, { id }) => removeReel(server, id),
};
