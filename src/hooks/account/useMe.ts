// The signed-in member's own account, and the changes that they can make to it.
import { use } from 'react';
import { useStore } from 'zustand';
import { MemberServicesContext, useMember } from '@/context/services';
import type { AccountService } from '@/services/account/accountService';
import type { AccountState } from '@/stores/accountStore';

export function useMe(): AccountState & { userId: string } {
  const { account, userId } = useMember();
  return { ...useStore(account.store), userId };
}

export function useAccountActions(): Omit<AccountService, 'store' | 'restore' | 'connect'> {
  return useMember().account;
}

/** Null when nobody is signed in. */
export function useBirthDate(): string | null {
  return use(MemberServicesContext)?.account.store.getState().account?.birthDate ?? null;
}
