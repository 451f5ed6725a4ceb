// The member's own reactions. They show at once, and are sent when the server can be reached.
import { query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { reactionSchema, type Emoji, type Reaction } from '@domain/chats/reactions';
import { collectionGroups, collections, paths } from '@domain/paths';
import { DONE, type Result } from '@domain/result';
import { keyOfMessage, type ChatsStore, type HeldReaction } from '@/stores/chatsStore';
import { takeTurns } from '@/utils/takeTurns';
import { refusalOf } from '../core/database';
import type { Feed } from '../core/feed';
import type { MemberContext } from '../core/memberContext';
import { pagesOf, type FetchPage } from '../core/pages';

const MAX_REMEMBERED = 500;

export interface Reactions {
  feed(): Feed<Reaction>;
  resume(): void;
  /** Null takes the reaction back. */
  react(chatId: string, messageId: string, emoji: Emoji | null): Promise<Result>;
  /** Who reacted. A channel refuses. */
  list(chatId: string, messageId: string): FetchPage<Reaction>;
}

const keyOf = ({ conversationId, messageId }: Reaction): string =>
  keyOfMessage(conversationId, messageId);

export function createReactions(context: MemberContext, store: ChatsStore): Reactions {
  const { userId, call, clock, connection, database, scope } = context;
  const inTurn = takeTurns();
  const heldAt = (key: string): HeldReaction | undefined => store.getState().myReactions[key];

  function hold(reactions: HeldReaction[]): void {
    const all = { ...store.getState().myReactions };
    for (const reaction of reactions) all[keyOf(reaction)] = reaction;
    const newest = Object.entries(all).sort(
      ([, one], [, other]) => other.updatedAt - one.updatedAt,
    );
    store.setState({ myReactions: Object.fromEntries(newest.slice(0, MAX_REMEMBERED)) });
  }

  async function send(key: string): Promise<Result> {
    await connection.whenOnline();
    const held = heldAt(key);
    if (!held?.isUnsent) return DONE;
    const { conversationId, messageId, emoji } = held;
    const written = await setDoc(
      database.doc(paths.reaction(conversationId, messageId, userId)),
      { conversationId, messageId, userId, emoji, isCounted: false, updatedAt: serverTimestamp() },
      { merge: true },
    ).then(() => DONE, refusalOf);

    const latest = heldAt(key);
    if (latest?.emoji === emoji) {
      hold([{ ...latest, emoji: written.ok ? emoji : latest.counted, isUnsent: false }]);
    }
    // If this call is lost, the scheduled job does the counting.
    if (written.ok) scope.run(call('chats.countReactions', { chatId: conversationId, messageId }));
    return written;
  }

  const sendInTurn = (key: string): Promise<Result> => inTurn(key, () => send(key));

  return {
    feed: () => ({
      name: 'reactions',
      source: query(database.group(collectionGroups.reactions), where('userId', '==', userId)),
      schema: reactionSchema,
      onNewDevice: 'newest-page',
      apply: (reactions) =>
        hold(
          reactions.map((stored) => {
            const held = heldAt(keyOf(stored));
            return held?.isUnsent
              ? { ...held, counted: stored.counted }
              : { ...stored, isUnsent: false };
          }),
        ),
    }),
    resume() {
      for (const [key, { isUnsent }] of Object.entries(store.getState().myReactions)) {
        if (isUnsent) scope.run(sendInTurn(key));
      }
    },
    react(conversationId, messageId, emoji) {
      const key = keyOfMessage(conversationId, messageId);
      const counted = heldAt(key)?.counted ?? null;
      hold([
        {
          conversationId,
          messageId,
          userId,
          emoji,
          counted,
          updatedAt: clock.now(),
          isUnsent: true,
        },
      ]);
      return sendInTurn(key);
    },
    list(chatId, messageId) {
      const source = database.collection(collections.reactions(chatId, messageId));
      return pagesOf(context, query(source, where('emoji', '!=', null)), reactionSchema);
    },
  };
}
