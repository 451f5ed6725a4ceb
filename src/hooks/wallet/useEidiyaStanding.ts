// What an Eidiya is to the member just now.
import { hasPassed, type Instant } from '@domain/time';
import { unopenedIqd, type Eidiya } from '@domain/wallet/eidiya';
import { useMember } from '@/context/services';
import { useLastPassed } from '../useClock';

export function useEidiyaStanding(
  eidiya: Eidiya,
  { senderId, expiresAt }: { senderId: string; expiresAt: Instant },
): 'opened' | 'empty' | 'over' | 'waiting' | 'sealed' {
  const { userId } = useMember();
  const now = useLastPassed([expiresAt]);
  if (eidiya.openerIds.includes(userId)) return 'opened';
  if (unopenedIqd(eidiya) === 0) return 'empty';
  if (hasPassed(expiresAt, now)) return 'over';
  return senderId === userId ? 'waiting' : 'sealed';
}
