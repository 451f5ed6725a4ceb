// Takes one message to the server, and finds out for certain whether it is there.
import { serverTimestamp } from 'firebase/firestore';
import { isSaid } from '@domain/chats/content';
import { participantsOf, peerOf, typeOfChat } from '@domain/chats/conversation';
import { messageSchema, RESEND_WINDOW_MS, type Message } from '@domain/chats/message';
import { shortestTimer, type TimerSeconds } from '@domain/chats/timer';
import { paths } from '@domain/paths';
import { DONE, isTransient, refuse, type Refusal, type Result } from '@domain/result';
import { anyShard } from '@domain/shards';
import { hasPassed, type Instant } from '@domain/time';
import type { ChatsStore, Outgoing } from '@/stores/chatsStore';
import { toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import type { RefreshDetails } from './details';
import type { ExplainDenial } from './explainDenial';

type StampedMessage = Outgoing & { firstTriedAt: Instant };

export type MessageWriter = (message: StampedMessage) => Promise<Result>;

interface Helpers {
  explainDenial: ExplainDenial;
  refreshDetails: RefreshDetails;
  onMessages(messages: Message[]): Promise<void>;
}

export function createMessageWriter(
  { userId, request, clock, database, pacers }: MemberContext,
  store: ChatsStore,
  helpers: Helpers,
): MessageWriter {
  function explainDenial(
    { conversationId: chatId, firstTriedAt }: StampedMessage,
    isMember: boolean,
  ): Refusal {
    if (hasPassed(firstTriedAt + RESEND_WINDOW_MS, clock.now())) return refuse('message-too-old');
    const ofThisChat = refuse(typeOfChat(chatId) === 'channel' ? 'admins-only' : 'not-allowed');
    return helpers.explainDenial(chatId, isMember) ?? ofThisChat;
  }

  const timerOf = ({ conversationId, timerSeconds }: StampedMessage): TimerSeconds | undefined =>
    shortestTimer(timerSeconds, store.getState().summaries[conversationId]?.timerSeconds);

  async function write(outgoing: StampedMessage): Promise<Result> {
    const { id, conversationId, content, replyToId, isForwarded } = outgoing;
    const timerSeconds = timerOf(outgoing);
    const path = paths.message(conversationId, id);
    const message = {
      id,
      conversationId,
      ...(typeOfChat(conversationId) === 'direct' && {
        participantIds: participantsOf(conversationId),
      }),
      senderId: userId,
      content,
      ...(timerSeconds && { timerSeconds }),
      ...(replyToId && { replyToId }),
      ...(isForwarded && { isForwarded }),
      shard: anyShard(),
      firstTriedAt: toTimestamp(outgoing.firstTriedAt),
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    };
    const written = await pacers.messages(path, (batch) => batch.set(database.doc(path), message));
    if (written.ok || written.reason !== 'not-allowed') return written;

    // A resend of a write whose acknowledgement was lost is denied too: it would be a rewrite.
    const fetched = await database.fetchDocument(path);
    if (!fetched.ok) return isTransient(fetched.reason) ? fetched : explainDenial(outgoing, false);
    const [stored] = database.decode([fetched.value], messageSchema);
    if (stored && !isSaid(stored.content)) await helpers.onMessages([stored]);
    if (stored) return DONE;

    // Or the timer was shortened and this device has not heard yet, or its clock is far out.
    await Promise.all([helpers.refreshDetails(conversationId), request('chats.tellTime', {})]);
    const isShorter = (timerOf(outgoing) ?? Infinity) < (timerSeconds ?? Infinity);
    return isShorter ? write(outgoing) : explainDenial(outgoing, true);
  }

  return async (outgoing) => {
    const { conversationId: chatId } = outgoing;
    if (typeOfChat(chatId) === 'direct' && !store.getState().summaries[chatId]) {
      const started = await request('chats.startDirect', { userId: peerOf(chatId, userId) });
      if (!started.ok) return started;
    }
    return write(outgoing);
  };
}
