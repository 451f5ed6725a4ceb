// Reels as they stand for one member. The caller has checked that they may see them.
import { compact, zipWith } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { reelSchema, type ShownReel } from '@domain/reels/reel';
import { readEngagements } from '../engagement/readEngagements';
import { decodeItem } from '../platform/documents';
import type { Server } from '../platform/server';

export async function showReels(
  server: Server,
  viewerId: string,
  reels: DocumentSnapshot[],
): Promise<ShownReel[]> {
  const shown = zipWith(
    reels,
    await readEngagements(server, viewerId, reels),
    (stored, engagement) => {
      const reel = decodeItem(stored, reelSchema);
      return reel && { ...reel, engagement };
    },
  );
  return compact(shown);
}
