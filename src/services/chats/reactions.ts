// The member's own reactions. They show at once, and are sent when the server can be reached.
import { query, where } from 'firebase/firestore';
import type { z } from 'zod';
import { reactionSchema, type Reaction } from '@domain/chats/reactions';
import { collectionGroups, collections, paths } from '@domain/paths';
import { refuse, type Refusal } from '@domain/result';
import { storedInstant } from '@domain/time';
import { keyOfMessage, type ChatsStore } from '@/stores/chatsStore';
import { toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import type { Mutations } from '../core/mutationQueue';
import { pagesOf, type FetchPage } from '../core/pages';
import type { SyncSource } from '../core/sync';
import type { ExplainDenial } from './explainDenial';
import { writeChoice } from './writeChoice';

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
  { userId, database, mutations, pacers }: MemberContext,
  store: ChatsStore,
  explainDenial: ExplainDenial,
): Reactions {
  function whyDenied({ conversationId: chatId, messageId }: ReactionChoice): Refusal {
    const { histories, summaries } = store.getState();
    const message = histories[chatId]?.messages.find(({ id }) => id === messageId);
    const isMember = summaries[chatId]?.ended === null;
    const denial = message?.content.kind === 'deleted' ? null : explainDenial(chatId, isMember);
    return denial ?? refuse('message-gone');
  }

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
        const written = await writeChoice(
          database,
          paths.reaction(choice.conversationId, choice.messageId, userId),
          { ...choice, userId, isCounted: false, chosenAt: toTimestamp(chosenAt) },
          {
            pacer: pacers.reactions,
            explainDenial(stored) {
              const storedAt = storedInstant.safeParse(stored.get('chosenAt')).data ?? 0;
              return storedAt > chosenAt ? refuse('superseded') : whyDenied(choice);
            },
          },
        );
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
