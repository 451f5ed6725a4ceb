// The signed-in member's own account and profile. Each is null until first known.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '@domain/account/account';
import { signInAfter } from '@domain/account/newDevice';
import type { Profile } from '@domain/account/profile';
import type { DeviceSession } from '@domain/account/sessions';
import type { Instant } from '@domain/time';

export interface AccountState {
  account: Account | null;
  profile: Profile | null;
  sessionId: string | null;
  /** Sign-ins up to then were the member's own. Each device keeps its own, so no other can move it. */
  signInsAcceptedUpTo: Instant;
}

export function createAccountStore(): StoreApi<AccountState> {
  return createStore<AccountState>(() => ({
    account: null,
    profile: null,
    sessionId: null,
    signInsAcceptedUpTo: 0,
  }));
}

export function ownSessionOf({ account, sessionId }: AccountState): DeviceSession | undefined {
  return account?.sessions[sessionId ?? ''];
}

/** A newer device's sign-in that the member has not yet said was theirs. */
export function newSignInOf(state: AccountState): DeviceSession | undefined {
  const own = ownSessionOf(state);
  if (!state.account || !own) return undefined;
  return signInAfter(state.account, Math.max(own.signedInAt, state.signInsAcceptedUpTo));
}
