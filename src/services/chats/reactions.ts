// The member's own reactions. They show at once, and are sent when the server can be reached.
import { query, where } from 'firebase/firestore';
import type { z } from 'zod';
import { reactionSchema, type Reaction } from '@domain/chats/reactions';
import { collectionGroups, collections, paths } from '@domain/paths';
import { keyOfMessage, type ChatsStore } from '@/stores/chatsStore';
import type { MemberContext } from '../core/memberContext';
import type { Mutations } from '../core/mutationQueue';
import { pagesOf, type FetchPage } from '../core/pages';
import type { SyncSource } from '../core/sync';
import type { WriteCounted } from './writeCounted';

const MAX_REMEMBERED = 500;

const choiceSchema = reactionSchema.pick({ conversationId: true, messageId: true, emoji: true });
type ReactionChoice = z.infer<typeof choiceSchema>;

export interface Reactions {
  syncSource(): SyncSource<Reaction>;
  choices: Mutations<ReactionChoice>;
  /** Who reacted. A channel refuses. */
  list(chatId: string, messageId: string): FetchPage<Reaction>;
}

const keyOf = ({ conversationId, messageId }: ReactionChoice): string =>
  keyOfMessage(conversationId, messageId);

export function createReactions(
  { userId, database, mutations }: MemberContext,
  store: ChatsStore,
  writeCounted: WriteCounted,
): Reactions {
  function remember(reactions: Reaction[]): void {
    const all = { ...store.getState().myReactions };
    for (const reaction of reactions) all[keyOf(reaction)] = reaction;
    const newest = Object.entries(all).sort(
      ([, one], [, other]) => other.updatedAt - one.updatedAt,
    );
    store.setState({ myReactions: Object.fromEntries(newest.slice(0, MAX_REMEMBERED)) });
  }

  return {
    syncSource: () => ({
      name: 'reactions',
      source: query(database.group(collectionGroups.reactions), where('userId', '==', userId)),
      schema: reactionSchema,
      onNewDevice: 'newest-page',
      apply: remember,
    }),

    choices: mutations.define({
      name: 'reactions',
      schema: choiceSchema,
      keyOf,
      async send(choice, chosenAt) {
        const written = await writeCounted(paths.reaction, choice, chosenAt);
        const counted = store.getState().myReactions[keyOf(choice)]?.counted ?? null;
        if (written.ok) remember([{ ...choice, userId, counted, updatedAt: chosenAt }]);
        return written;
      },
    }),

    list: (chatId, messageId) =>
      pagesOf(
        database,
        () =>
          query(
            database.collection(collections.reactions(chatId, messageId)),
            where('emoji', '!=', null),
          ),
        reactionSchema,
      ),
  };
}
