// How reactions and votes are added up into their message's totals.
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { isSaid } from '@domain/chats/content';
import { typeOfChat } from '@domain/chats/conversation';
import { messageSchema, type Message } from '@domain/chats/message';
import { voteSchema, withVotes } from '@domain/chats/poll';
import { reactionSchema, tallied } from '@domain/chats/reactions';
import { collectionGroups, paths } from '@domain/paths';
import { SECOND_MS } from '@domain/time';
import { unchangedSince } from '../platform/commit';
import { decode, readAll } from '../platform/documents';
import { rollUp, type RollUp } from '../platform/rollUp';

// Every member who listens reads each new total, so a larger audience is told less often.
const MEMBERS_TOLD_A_SECOND = 200;

/** `field` holds a member's choice. `totalsOf` gives null when the message takes no such choice. */
function rollUpOf(
  collectionId: string,
  field: string,
  totalsOf: (message: Message, changes: unknown[]) => Partial<Message> | null,
): RollUp {
  return {
    collectionId,
    isWaiting: (choice) => choice.get('isCounted') === false,
    waiting: (choices) => choices.where('isCounted', '==', false),

    apply(writes, stored, changed) {
      const message = decode(stored, messageSchema);
      const changes = changed.map((choice) => choice.data());
      const totals = message && isSaid(message.content) && totalsOf(message, changes);
      if (!totals) {
        for (const { ref } of changed) writes.delete(ref);
        return;
      }
      const updatedAt = FieldValue.serverTimestamp();
      writes.update(stored.ref, { ...totals, updatedAt }, unchangedSince(stored));
      for (const choice of changed) {
        const counted: unknown = choice.get(field);
        writes.update(choice.ref, { counted, isCounted: true, updatedAt }, unchangedSince(choice));
      }
    },
  };
}

export const reactionRollUp = rollUpOf(collectionGroups.reactions, 'emoji', (message, changes) => ({
  reactions: tallied(message.reactions ?? {}, reactionSchema.array().parse(changes)),
}));

export const voteRollUp = rollUpOf(
  collectionGroups.votes,
  'positions',
  ({ content, votes }, changes) =>
    content.kind === 'poll'
      ? { votes: withVotes(content, votes, voteSchema.array().parse(changes)) }
      : null,
);

export async function rollUpChoice(kind: RollUp, choice: DocumentReference): Promise<void> {
  const [, chatId = ''] = choice.path.split('/');
  if (typeOfChat(chatId) === 'direct') return rollUp(kind, choice);
  const [group] = await readAll(choice.firestore, paths.conversation(chatId));
  const memberCount = Number(group.get('memberCount') ?? 0);
  return rollUp(kind, choice, (memberCount / MEMBERS_TOLD_A_SECOND) * SECOND_MS);
}
