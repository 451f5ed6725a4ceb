// This device among the account's others, and what it may do about them.
import { useStore } from 'zustand';
import { checkEstablished, mayUndoPin } from '@domain/account/newDevice';
import type { DeviceSession } from '@domain/account/sessions';
import { DONE, type Refusal } from '@domain/result';
import { useMember } from '@/context/services';
import { newSignInOf, ownSessionOf } from '@/stores/accountStore';
import { useRoughNow } from '../useClock';

interface Sessions {
  own: DeviceSession | undefined;
  /** The last used first. */
  others: DeviceSession[];
  newSignIn: DeviceSession | undefined;
  acceptSignIn(signIn: DeviceSession): void;
  canUndoPin: boolean;
  /** Why this device cannot yet change an address or sign an older one out. */
  wait: Refusal | null;
}

export function useSessions(): Sessions {
  const { store } = useMember().account;
  const state = useStore(store);
  const now = useRoughNow();
  const { account } = state;
  const own = ownSessionOf(state);
  const established = account && own ? checkEstablished(account, own, now) : DONE;
  return {
    own,
    others: Object.values(account?.sessions ?? {})
      .filter((session) => session !== own)
      .sort((one, other) => other.lastUsedAt - one.lastUsedAt),
    newSignIn: newSignInOf(state),
    acceptSignIn: ({ signedInAt }) => store.setState({ signInsAcceptedUpTo: signedInAt }),
    canUndoPin: account !== null && own !== undefined && mayUndoPin(account, own, now),
    wait: established.ok ? null : established,
  };
}
