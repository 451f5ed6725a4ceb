// The member's own votes. They show at once, and are sent when the server can be reached.
import { keyBy } from 'es-toolkit/array';
import { z } from 'zod';
import { voteSchema, type Vote } from '@domain/chats/poll';
import { collections, paths } from '@domain/paths';
import { keyOfMessage, type ChatsStore } from '@/stores/chatsStore';
import type { MemberContext } from '../core/memberContext';
import type { Mutations } from '../core/mutationQueue';
import { pagesOf, type FetchPage } from '../core/pages';
import { watchOnceOnline } from '../core/watchOnceOnline';
import type { WriteCounted } from './writeCounted';

const MAX_REMEMBERED = 100;

const choiceSchema = voteSchema.pick({ conversationId: true, messageId: true, positions: true });
type VoteChoice = z.infer<typeof choiceSchema>;

export interface Votes {
  choices: Mutations<VoteChoice>;
  /** For a poll on screen: learns the member's vote, on whichever device they cast it. */
  watch(chatId: string, messageId: string): () => void;
  list(chatId: string, messageId: string): FetchPage<Vote>;
}

const keyOf = ({ conversationId, messageId }: VoteChoice): string =>
  keyOfMessage(conversationId, messageId);

export function createVotes(
  context: MemberContext,
  store: ChatsStore,
  writeCounted: WriteCounted,
): Votes {
  const { userId, database, mutations } = context;

  function remember(vote: Vote): void {
    const others = Object.values(store.getState().myVotes).filter(
      (one) => keyOf(one) !== keyOf(vote),
    );
    store.setState({ myVotes: keyBy([...others, vote].slice(-MAX_REMEMBERED), keyOf) });
  }

  return {
    choices: mutations.define({
      name: 'votes',
      schema: choiceSchema,
      keyOf,
      async send(choice, chosenAt) {
        const written = await writeCounted(paths.vote, choice, chosenAt);
        const counted = store.getState().myVotes[keyOf(choice)]?.counted ?? [];
        if (written.ok) remember({ ...choice, userId, counted });
        return written;
      },
    }),

    watch: (chatId, messageId) =>
      watchOnceOnline(context, () =>
        database.watchDocument(paths.vote(chatId, messageId, userId), voteSchema, {
          onValue: (vote) => vote && remember(vote),
        }),
      ),

    list: (chatId, messageId) =>
      pagesOf(
        database,
        () => database.collection(collections.votes(chatId, messageId)),
        voteSchema,
        ({ positions }) => positions.length > 0,
      ),
  };
}
