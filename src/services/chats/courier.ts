// Takes one message to the server, and finds out for certain whether it is there.
import { serverTimestamp, setDoc } from 'firebase/firestore';
import { isSuspended } from '@domain/account/account';
import { participantsOf, peerOf } from '@domain/chats/conversation';
import { RESEND_WINDOW_MS } from '@domain/chats/message';
import { paths } from '@domain/paths';
import { DONE, refuse, type Refusal, type Result } from '@domain/result';
import { hasPassed, type Instant } from '@domain/time';
import type { ChatsStore, Outgoing } from '@/stores/chatsStore';
import type { AccountService } from '../account/accountService';
import { isConfirmed, refusalOf, toTimestamp } from '../core/database';
import type { MemberContext } from '../core/memberContext';
import type { PeopleService } from '../people/peopleService';

export type Courier = (message: Outgoing & { firstTriedAt: Instant }) => Promise<Result>;

export function createCourier(
  { userId, call, clock, database }: MemberContext,
  store: ChatsStore,
  areas: { account: AccountService; people: PeopleService },
): Courier {
  // The rules give no reason, so it is worked out from what the sender is allowed to know.
  function explainDenial(peerId: string, firstTriedAt: Instant): Refusal {
    const { account } = areas.account.store.getState();
    if (account && isSuspended(account, clock.now())) return refuse('suspended');
    if (areas.people.store.getState().edges[peerId]?.isBlocked) return refuse('you-blocked');
    if (hasPassed(firstTriedAt + RESEND_WINDOW_MS, clock.now())) return refuse('message-too-old');
    return refuse('cannot-reach');
  }

  return async ({ id, conversationId, content, firstTriedAt }) => {
    const peerId = peerOf(conversationId, userId);
    if (!store.getState().summaries[conversationId]) {
      const started = await call('chats.startDirect', { userId: peerId });
      if (!started.ok) return started;
    }

    const path = paths.message(conversationId, id);
    const written = await setDoc(database.doc(path), {
      id,
      conversationId,
      participantIds: participantsOf(conversationId),
      senderId: userId,
      content,
      firstTriedAt: toTimestamp(firstTriedAt),
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    }).then(() => DONE, refusalOf);
    if (written.ok || written.reason !== 'not-allowed') return written;

    // A resend of a write whose acknowledgement was lost is denied too: messages are create-only.
    const stored = await database.fetchDocument(path);
    if (!stored.ok && stored.reason === 'unreachable') return stored;
    return stored.ok && isConfirmed(stored.value) ? DONE : explainDenial(peerId, firstTriedAt);
  };
}
