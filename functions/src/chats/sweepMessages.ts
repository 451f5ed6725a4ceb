// Removes what expired or was deleted. A tombstone with no content keeps each id taken for longer
// than a phone may resend it.
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { TOMBSTONE_LIFE_MS } from '@domain/chats/message';
import { TIMERS_SECONDS } from '@domain/chats/timer';
import { collectionGroups } from '@domain/paths';
import { SHARDS } from '@domain/shards';
import { hasPassed, SECOND_MS, storedInstant } from '@domain/time';
import { runEach } from '../platform/runEach';
import type { Server } from '../platform/server';
import { forEachDocument } from '../platform/sweep';
import { removeAttachments, replaceWithTombstone } from './tombstones';

// A tombstone is visited twice: when it is new, and when it has served its time.
async function tend(server: Server, tombstone: QueryDocumentSnapshot): Promise<unknown> {
  await removeAttachments(server, tombstone.ref);
  const endsAt = storedInstant.parse(tombstone.get('updatedAt')) + TOMBSTONE_LIFE_MS;
  return hasPassed(endsAt, server.now())
    ? tombstone.ref.delete()
    : tombstone.ref.update({ sweepAt: new Date(endsAt) });
}

export async function sweepMessages(server: Server): Promise<void> {
  const messages = server.db
    .collectionGroup(collectionGroups.messages)
    .where('shard', 'in', SHARDS);
  const expire = (seconds: number): Promise<void> =>
    forEachDocument(
      messages
        .where('timerSeconds', '==', seconds)
        .where('createdAt', '<=', new Date(server.now() - seconds * SECOND_MS)),
      ({ ref }) => replaceWithTombstone(server, ref, 'expired'),
    );
  await runEach([...TIMERS_SECONDS], expire).finally(() =>
    forEachDocument(messages.where('sweepAt', '<=', new Date(server.now())), (tombstone) =>
      tend(server, tombstone),
    ),
  );
}
