// Removes what expired or was deleted. A tombstone with no content keeps each id taken for longer
// than a phone may resend it.
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { TOMBSTONE_LIFE_MS } from '@domain/chats/message';
import { TIMERS_SECONDS } from '@domain/chats/timer';
import { collectionGroups } from '@domain/paths';
import { hasPassed, SECOND_MS, storedInstant } from '@domain/time';
import { releaseMedia } from '../media/release';
import type { Server } from '../platform/server';
import { forEachPage } from '../platform/sweep';

async function removeBelongings(server: Server, { ref }: QueryDocumentSnapshot): Promise<void> {
  await releaseMedia(server, ref.path);
  await forEachPage(ref.collection(collectionGroups.reactions), (page) =>
    Promise.all(page.map((reaction) => reaction.ref.delete())),
  );
}

function expire({ now }: Server, message: QueryDocumentSnapshot): Promise<unknown> {
  return message.ref.update({
    content: { kind: 'expired' },
    // Dated to 1970, it is out of the way of readers who page back through the chat.
    createdAt: new Date(0),
    isForwarded: FieldValue.delete(),
    reactions: FieldValue.delete(),
    replyToId: FieldValue.delete(),
    timerSeconds: FieldValue.delete(),
    sweepAt: new Date(now()),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

// A tombstone is visited twice: when it is new, and when it has served its time.
async function tend(server: Server, tombstone: QueryDocumentSnapshot): Promise<unknown> {
  await removeBelongings(server, tombstone);
  const endsAt = storedInstant.parse(tombstone.get('updatedAt')) + TOMBSTONE_LIFE_MS;
  return hasPassed(endsAt, server.now())
    ? tombstone.ref.delete()
    : tombstone.ref.update({ sweepAt: new Date(endsAt) });
}

export async function sweepMessages(server: Server): Promise<void> {
  const messages = server.db.collectionGroup(collectionGroups.messages);
  for (const seconds of TIMERS_SECONDS) {
    const due = messages
      .where('timerSeconds', '==', seconds)
      .where('createdAt', '<=', new Date(server.now() - seconds * SECOND_MS));
    await forEachPage(due, (page) => Promise.all(page.map((message) => expire(server, message))));
  }
  await forEachPage(messages.where('sweepAt', '<=', new Date(server.now())), (page) =>
    Promise.all(page.map((tombstone) => tend(server, tombstone))),
  );
}
