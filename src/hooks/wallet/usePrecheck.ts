// Runs the server's planner on the known funds, to say no before the PIN is asked for.
import { useStore } from 'zustand';
import { DONE, type Result } from '@domain/result';
import type { MovementOf } from '@domain/wallet/movement';
import { planMovement } from '@domain/wallet/planner';
import type { TierLimits } from '@domain/wallet/tiers';
import { useMember } from '@/context/services';
import { useNow } from '../useClock';
import { useEidiyaHolds, useWithdrawals } from './useHolds';
import { useWallet } from './useWallet';

type Own<Made> = Made extends unknown ? Omit<Made, 'actorId'> : never;

export function usePrecheck(
  limits?: TierLimits,
): (
  movement: Own<MovementOf<'transfer' | 'gift' | 'eidiya' | 'withdrawal' | 'topUp'>>,
) => Result<unknown> {
  const { userId: actorId, agents } = useMember();
  const now = useNow();
  const wallet = useWallet();
  const openHolds = [...useWithdrawals().pending, ...useEidiyaHolds().pending];
  const floatIqd = useStore(agents.store, (state) => state.floatIqd) ?? Infinity;
  return (movement) =>
    wallet
      ? planMovement(
          { ...movement, actorId },
          { wallet, floatIqd, limits, openHolds, namedHold: null },
          now(),
        )
      : DONE;
}
