// The member's own reactions. They show at once, and are sent when the server can be reached.
import { query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { reactionSchema, type Emoji, type Reaction } from '@domain/chats/reactions';
import { collectionGroups, collections, paths } from '@domain/paths';
import { DONE, type Result } from '@domain/result';
import { keyOfMessage, type ChatsStore, type CachedReaction } from '@/stores/chatsStore';
import { takeTurns } from '@/utils/takeTurns';
import { refusalOf } from '../core/database';
import type { SyncSource } from '../core/sync';
import type { MemberContext } from '../core/memberContext';
import { pagesOf, type FetchPage } from '../core/pages';

const MAX_REMEMBERED = 500;

export interface Reactions {
  syncSource(): SyncSource<Reaction>;
  resume(): void;
  /** Null takes the reaction back. */
  react(chatId: string, messageId: string, emoji: Emoji | null): Promise<Result>;
  /** Who reacted. A channel refuses. */
  list(chatId: string, messageId: string): FetchPage<Reaction>;
}

const keyOf = ({ conversationId, messageId }: Reaction): string =>
  keyOfMessage(conversationId, messageId);

export function createReactions(context: MemberContext, store: ChatsStore): Reactions {
  const { userId, request, clock, connection, database, scope } = context;
  const inTurn = takeTurns();
  const cachedAt = (key: string): CachedReaction | undefined => store.getState().myReactions[key];

  function set(reactions: CachedReaction[]): void {
    const all = { ...store.getState().myReactions };
    for (const reaction of reactions) all[keyOf(reaction)] = reaction;
    const newest = Object.entries(all).sort(
      ([, one], [, other]) => other.updatedAt - one.updatedAt,
    );
    store.setState({ myReactions: Object.fromEntries(newest.slice(0, MAX_REMEMBERED)) });
  }

  async function send(key: string): Promise<Result> {
    await connection.whenOnline();
    const cached = cachedAt(key);
    if (!cached?.isUnsent) return DONE;
    const { conversationId, messageId, emoji } = cached;
    const written = await setDoc(
      database.doc(paths.reaction(conversationId, messageId, userId)),
      { conversationId, messageId, userId, emoji, isCounted: false, updatedAt: serverTimestamp() },
      { merge: true },
    ).then(() => DONE, refusalOf);

    const latest = cachedAt(key);
    if (latest?.emoji === emoji) {
      set([{ ...latest, emoji: written.ok ? emoji : latest.counted, isUnsent: false }]);
    }
    // If this call is lost, the scheduled job does the counting.
    if (written.ok)
      scope.run(request('chats.countReactions', { chatId: conversationId, messageId }));
    return written;
  }

  const sendInTurn = (key: string): Promise<Result> => inTurn(key, () => send(key));

  return {
    syncSource: () => ({
      name: 'reactions',
      source: query(database.group(collectionGroups.reactions), where('userId', '==', userId)),
      schema: reactionSchema,
      onNewDevice: 'newest-page',
      apply: (reactions) =>
        set(
          reactions.map((stored) => {
            const cached = cachedAt(keyOf(stored));
            return cached?.isUnsent
              ? { ...cached, counted: stored.counted }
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
      const counted = cachedAt(key)?.counted ?? null;
      set([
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
