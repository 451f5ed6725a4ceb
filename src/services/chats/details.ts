// Fetches a chat's own document. Every change to it leaves a notice, so it needs no listener.
import { conversationSchema, typeOfChat } from '@domain/chats/conversation';
import { groupSchema } from '@domain/groups/group';
import { paths } from '@domain/paths';
import type { ChatsStore, ChatSummary } from '@/stores/chatsStore';
import { limitConcurrency } from '@/utils/limitConcurrency';
import { takeTurns } from '@/utils/takeTurns';
import { withRetry } from '../core/retry';
import type { MemberContext } from '../core/memberContext';
import { changeSummaries } from './summaries';

// Hundreds at once would hold up every other read on a slow link.
const FETCHES_AT_ONCE = 16;

export type RefreshDetails = (chatId: string) => Promise<void>;

const groupDetailsSchema = groupSchema.transform(({ timerSeconds, pinnedMessageId, ...group }) => ({
  timerSeconds,
  pinnedMessageId,
  group,
}));

export function createDetails(context: MemberContext, store: ChatsStore): RefreshDetails {
  const { database } = context;
  const inTurn = takeTurns();
  const limited = limitConcurrency(FETCHES_AT_ONCE);

  return (chatId) =>
    inTurn(chatId, async () => {
      const fetched = await withRetry(context, () =>
        limited(() => database.fetchDocument(paths.conversation(chatId))),
      );
      const schema = typeOfChat(chatId) === 'direct' ? conversationSchema : groupDetailsSchema;
      const [details] = fetched.ok
        ? database.decode<Partial<ChatSummary>>([fetched.value], schema)
        : [];
      if (details && chatId in store.getState().summaries) {
        changeSummaries(store, [[chatId, (summary) => ({ ...summary, ...details })]]);
      }
    });
}
