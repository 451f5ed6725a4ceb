// The signed-in member's own account.
import { useStore } from 'zustand';
import { useMember } from '@/context/services';
import type { AccountState } from '@/stores/accountStore';

export function useMe(): AccountState & { userId: string } {
  const { account, userId } = useMember();
  return { ...useStore(account.store), userId };
}
