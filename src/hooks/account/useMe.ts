// The signed-in member's own account.
import { use } from 'react';
import { useStore } from 'zustand';
import { MemberServicesContext, useMember } from '@/context/services';
import type { AccountState } from '@/stores/accountStore';

export function useMe(): AccountState & { userId: string } {
  const { account, userId } = useMember();
  return { ...useStore(account.store), userId };
}

/** Null when nobody is signed in. */
export function useBirthDate(): string | null {
  return use(MemberServicesContext)?.account.store.getState().account?.birthDate ?? null;
}
