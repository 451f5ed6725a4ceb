// Writes the member's reaction or vote, for the server to count into its message's totals.
import { refuse, type Refusal, type Result } from '@domain/result';
import { storedInstant, type Instant } from '@domain/time';
import type { ChatsStore } from '@/stores/chatsStore';
import type { MessageRef } from '@/types/media';
import { toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import type { ExplainDenial } from './explainDenial';
import { writeChoice } from './writeChoice';

export type WriteCounted = (
  pathOf: (chatId: string, messageId: string, userId: string) => string,
  choice: MessageRef,
  chosenAt: Instant,
) => Promise<Result>;

export function createWriteCounted(
  { userId, database, pacers }: MemberContext,
  store: ChatsStore,
  explainDenial: ExplainDenial,
): WriteCounted {
  function whyDenied({ conversationId: chatId, messageId }: MessageRef): Refusal {
    const { histories, summaries } = store.getState();
    const message = histories[chatId]?.messages.find(({ id }) => id === messageId);
    const isMember = summaries[chatId]?.ended === null;
    const denial = message?.content.kind === 'deleted' ? null : explainDenial(chatId, isMember);
    return denial ?? refuse('message-gone');
  }

  return (pathOf, choice, chosenAt) =>
    writeChoice(
      database,
      pathOf(choice.conversationId, choice.messageId, userId),
      { ...choice, userId, isCounted: false, chosenAt: toTimestamp(chosenAt) },
      {
        pacer: pacers.reactions,
        explainDenial(stored) {
          const storedAt = storedInstant.safeParse(stored.get('chosenAt')).data ?? 0;
          return storedAt > chosenAt ? refuse('superseded') : whyDenied(choice);
        },
      },
    );
}
