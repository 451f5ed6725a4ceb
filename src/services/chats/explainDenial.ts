// The rules give no reason for a denial, so it is worked out from what the member may know.
import { isSuspended } from '@domain/account/account';
import { peerOf, typeOfChat } from '@domain/chats/conversation';
import { refuse, type Refusal } from '@domain/result';
import type { AccountService } from '../account/accountService';
import type { MemberContext } from '../core/memberContext';
import type { PeopleService } from '../people/peopleService';

/** Null when nothing keeps the member from taking part in the chat. */
export type ExplainDenial = (chatId: string, isMember: boolean) => Refusal | null;

export function createExplainDenial(
  { userId, clock }: MemberContext,
  areas: { account: AccountService; people: PeopleService },
): ExplainDenial {
  return (chatId, isMember) => {
    const { account } = areas.account.store.getState();
    if (account && isSuspended(account, clock.now())) return refuse('suspended');
    if (typeOfChat(chatId) !== 'direct') return isMember ? null : refuse('not-a-member');
    const edge = areas.people.store.getState().edges[peerOf(chatId, userId)];
    return refuse(edge?.isBlocked ? 'you-blocked' : 'cannot-reach');
  };
}
