// The signed-in member's own account and profile. Each is null until first known.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '@domain/account/account';
import type { Profile } from '@domain/account/profile';

export interface AccountState {
  account: Account | null;
  profile: Profile | null;
}

export function createAccountStore(): StoreApi<AccountState> {
  return createStore<AccountState>(() => ({ account: null, profile: null }));
}
