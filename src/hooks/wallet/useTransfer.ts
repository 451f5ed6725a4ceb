// Sending dinars to another member.
import { DONE, type Result } from '@domain/result';
import type { TransferDetails } from '@domain/wallet/contracts';
import { planMovement } from '@domain/wallet/planner';
import { useMember } from '@/context/services';
import { useNow } from '../useClock';

interface Transfer {
  /** Runs the server's planner on the known balance, to say no before the PIN is asked for. */
  foresee(details: TransferDetails): Result<unknown>;
  send(details: TransferDetails, pin: string): Promise<Result>;
}

export function useTransfer(): Transfer {
  const { userId: actorId, wallet: service } = useMember();
  const now = useNow();
  return {
    foresee(details) {
      const { wallet } = service.store.getState();
      if (!wallet) return DONE;
      return planMovement(
        { kind: 'transfer', actorId, ...details },
        { wallet, floatIqd: 0 },
        now(),
      );
    },
    send: service.transfer,
  };
}
