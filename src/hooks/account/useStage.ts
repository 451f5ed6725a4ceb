// How far the person holding the phone has come, which decides the screens that they can reach.
import { use, useSyncExternalStore } from 'react';
import { hasProfile } from '@domain/account/account';
import { MemberServicesContext } from '@/context/services';

export type Stage = 'signed-out' | 'loading' | 'profile-setup' | 'member';

const neverChanges = (): (() => void) => () => undefined;

export function useStage(): { stage: Stage; userId: string | undefined } {
  const member = use(MemberServicesContext);
  const stage = useSyncExternalStore(member?.account.store.subscribe ?? neverChanges, (): Stage => {
    if (!member) return 'signed-out';
    const { account } = member.account.store.getState();
    if (!account) return 'loading';
    return hasProfile(account) ? 'member' : 'profile-setup';
  });
  return { stage, userId: member?.userId };
}
