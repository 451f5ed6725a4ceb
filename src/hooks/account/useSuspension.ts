// The member's own suspension, for as long as it is in force.
import { useStore } from 'zustand';
import type { Suspension } from '@domain/moderation/suspension';
import { useMember } from '@/context/services';
import { useLastPassed } from '../useClock';

export function useSuspension(): Suspension | null {
  const suspension = useStore(useMember().account.store, ({ account }) => account?.suspension);
  const hasRunOut = useLastPassed(suspension?.until ? [suspension.until] : []) > 0;
  return suspension && !hasRunOut ? suspension : null;
}
