// The caller's reels that are not ready, so that any of their devices can retry or discard them.
import { pick } from 'es-toolkit';
import { collections } from '@domain/paths';
import { succeed } from '@domain/result';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { storedReelSchema } from './storedReel';

const MAX_LISTED = 10;

export const listUnfinished: Handler<'reels.listUnfinished'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  async run({ db }, { userId }) {
    const { docs } = await db
      .collection(collections.reels)
      .where('authorId', '==', userId)
      .where('state', 'in', ['processing', 'failed'])
      .limit(MAX_LISTED)
      .get();

    const reels = docs.flatMap((stored) => decodeItem(stored, storedReelSchema) ?? []);
    return succeed(
      reels.map(({ sound, state, ...reel }) => {
        const order = {
          ...pick(reel, ['videoKey', 'caption', 'topics', 'edit', 'allowsExport']),
          soundId: sound?.id ?? null,
        };
        return { order, hasFailed: state === 'failed' };
      }),
    );
  },
};
