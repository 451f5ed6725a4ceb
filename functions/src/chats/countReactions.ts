// Rolls reactions up into their message's totals. One document takes few writes a second, and each
// write goes to every reader, so one roll-up counts for everybody who is waiting.
import { setTimeout as wait } from 'node:timers/promises';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { isSaid } from '@domain/chats/content';
import { messageSchema } from '@domain/chats/message';
import { reactionSchema, tallied } from '@domain/chats/reactions';
import { collectionGroups, paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { forEachPage } from '../platform/sweep';

const MAX_AT_ONCE = 400;
const REST_MS = SECOND_MS;

/** False when it is worth trying again. */
function tryToCount(db: Firestore, reactionPath: string): Promise<boolean> {
  const messagePath = reactionPath.split('/').slice(0, -2).join('/');
  return commitOptimistically(db, async (writes) => {
    const [own, stored] = await readAll(db, reactionPath, messagePath);
    if (own.get('isCounted') !== false) return true;
    const message = decode(stored, messageSchema);
    if (!message || !isSaid(message.content)) {
      writes.delete(own.ref);
      return true;
    }
    if (message.reactions && stored.readTime.toMillis() < message.updatedAt + REST_MS) return false;

    const { docs } = await own.ref.parent.where('isCounted', '==', false).limit(MAX_AT_ONCE).get();
    if (docs.length === 0) return true;
    const changes = docs.map((reaction) => reactionSchema.parse(reaction.data()));
    const reactions = tallied(message.reactions ?? {}, changes);
    const updatedAt = FieldValue.serverTimestamp();
    writes.update(stored.ref, { reactions, updatedAt }, unchangedSince(stored));
    for (const reaction of docs) {
      const counted: unknown = reaction.get('emoji');
      writes.update(
        reaction.ref,
        { counted, isCounted: true, updatedAt },
        unchangedSince(reaction),
      );
    }
    return docs.some(({ id }) => id === own.id);
  });
}

export async function countReaction(db: Firestore, reactionPath: string): Promise<void> {
  while (!(await tryToCount(db, reactionPath))) await wait(REST_MS * (0.5 + Math.random()));
}

export const countReactions: Handler<'chats.countReactions'> = {
  rateLimit: perHour(1200),
  async run({ db }, { userId }, { chatId, messageId }) {
    const own = db.doc(paths.reaction(chatId, messageId, userId));
    const waiting = own.parent.where('isCounted', '==', false).limit(1);
    // In a crowd, only whoever is first in line starts at once. The rest find that it is done.
    const [first] = (await waiting.get()).docs;
    if (first && first.id !== userId) await wait(REST_MS * (1 + 2 * Math.random()));
    await countReaction(db, own.path);
    return DONE;
  },
};

/** For reactions whose phone lost its connection before it could ask. */
export function countForgottenReactions({ db }: Server): Promise<void> {
  const uncounted = db.collectionGroup(collectionGroups.reactions).where('isCounted', '==', false);
  return forEachPage(uncounted, async (page) => {
    for (const { ref } of page) await countReaction(db, ref.path);
  });
}
