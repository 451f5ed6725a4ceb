// What an Eidiya is to the member just now.
import { useStore } from 'zustand';
import { hasPassed, type Instant } from '@domain/time';
import { joinedAfter, unopenedIqd, type Eidiya } from '@domain/wallet/eidiya';
import { HOLD_LIFETIME_MS } from '@domain/wallet/hold';
import { useMember } from '@/context/services';
import { useLastPassed } from '../useClock';

export function useEidiyaStanding(
  eidiya: Eidiya,
  { chatId, senderId, expiresAt }: { chatId: string; senderId: string; expiresAt: Instant },
): 'opened' | 'empty' | 'over' | 'waiting' | 'sealed' | 'notYours' {
  const { chats, userId } = useMember();
  const sent = { chatId, createdAt: expiresAt - HOLD_LIFETIME_MS };
  const isGuest = useStore(
    chats.store,
    ({ summaries: { [chatId]: chat } }) => chat?.ended === null && !joinedAfter(chat, sent),
  );
  const now = useLastPassed([expiresAt]);
  if (eidiya.openerIds.includes(userId)) return 'opened';
  if (unopenedIqd(eidiya) === 0) return 'empty';
  if (hasPassed(expiresAt, now)) return 'over';
  if (senderId === userId) return 'waiting';
  return isGuest ? 'sealed' : 'notYours';
}
