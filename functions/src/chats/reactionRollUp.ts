// How reactions are added up into their message's totals.
import { FieldValue } from 'firebase-admin/firestore';
import { isSaid } from '@domain/chats/content';
import { messageSchema } from '@domain/chats/message';
import { reactionSchema, tallied } from '@domain/chats/reactions';
import { collectionGroups } from '@domain/paths';
import { unchangedSince } from '../platform/commit';
import { decode } from '../platform/documents';
import type { RollUp } from '../platform/rollUp';

export const reactionRollUp: RollUp = {
  collectionId: collectionGroups.reactions,
  isWaiting: (reaction) => reaction.get('isCounted') === false,
  waiting: (reactions) => reactions.where('isCounted', '==', false),

  apply(writes, stored, changed) {
    const message = decode(stored, messageSchema);
    if (!message || !isSaid(message.content)) {
      for (const { ref } of changed) writes.delete(ref);
      return;
    }
    const changes = changed.map((reaction) => reactionSchema.parse(reaction.data()));
    const reactions = tallied(message.reactions ?? {}, changes);
    const updatedAt = FieldValue.serverTimestamp();
    writes.update(stored.ref, { reactions, updatedAt }, unchangedSince(stored));
    for (const reaction of changed) {
      const counted: unknown = reaction.get('emoji');
      writes.update(
        reaction.ref,
        { counted, isCounted: true, updatedAt },
        unchangedSince(reaction),
      );
    }
  },
};
