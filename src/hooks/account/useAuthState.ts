// How far the person holding the phone has come, which decides the screens that they can reach.
import { use, useSyncExternalStore } from 'react';
import { hasProfile } from '@domain/account/account';
import { MemberServicesContext } from '@/context/services';

export type AuthState = 'signed-out' | 'loading' | 'profile-setup' | 'member';

const neverChanges = (): (() => void) => () => undefined;

export function useAuthState(): { authState: AuthState; userId: string | undefined } {
  const member = use(MemberServicesContext);
  const authState = useSyncExternalStore(
    member?.account.store.subscribe ?? neverChanges,
    (): AuthState => {
      if (!member) return 'signed-out';
      const { account } = member.account.store.getState();
      if (!account) return 'loading';
      return hasProfile(account) ? 'member' : 'profile-setup';
    },
  );
  return { authState, userId: member?.userId };
}
