// Who is signed in. The last member's data opens from the device before Firebase is asked,
// because Firebase waits on the network before it answers.
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '@domain/result';
import type { Device } from '@/types/device';
import { takeTurns } from '@/utils/takeTurns';
import type { PinLock } from './account/pinLock';
import type { SendRequest } from './core/api';
import type { Backend } from './core/backend';
import { cacheFolder, keptFolder } from './media/filePaths';
import type { MemberServices } from './memberServices';
import { memberPrefix } from './storage/format';
import { openRows } from './storage/rows';
import type { Updates } from './updates';

const MEMBER_KEY = 'signedInUserId';

export interface SessionState {
  member: MemberServices | null;
  /** Why the last member was signed out, if they did not choose to be. */
  endedBy: Refusal | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  restore(): Promise<void>;
  /** Watches Firebase's view of who is signed in, until the returned function is called. */
  connect(): () => void;
  /** Removes everything of the member's from the device, unsent messages included. */
  signOut(): Promise<void>;
  /** Leaves a session that the server says is over. */
  noteRefusal(refusal: Refusal): void;
}

interface Parts {
  device: Device;
  pinLock: PinLock;
  request: SendRequest;
  updates: Updates;
  getBackend(): Backend;
  openMember(userId: string): Promise<MemberServices>;
}

export function createSession({
  device,
  pinLock,
  request,
  updates,
  getBackend,
  openMember,
}: Parts): Session {
  const { files, secureStore, storage } = device;
  const store = createStore<SessionState>(() => ({ member: null, endedBy: null }));
  const inTurn = takeTurns();

  async function leave(wipe: 'everything' | 'cache'): Promise<void> {
    const { member } = store.getState();
    if (!member) return;
    member.close();
    store.setState({ member: null });
    pinLock.set(null);
    await openRows(storage, memberPrefix(member.userId, wipe === 'cache' ? 'cache/' : '')).clear();
    await files.removeFolder(cacheFolder(member.userId));
    if (wipe === 'everything') await files.removeFolder(keptFolder(member.userId));
    await secureStore.removeItem(MEMBER_KEY);
    // Last, when the member's screens have let their players go.
    await device.mediaTools.forgetStreams().catch(device.reportError);
  }

  const isRetired = (): boolean => updates.store.getState().isRequired;

  async function reopen(): Promise<void> {
    const userId = await secureStore.getItem(MEMBER_KEY);
    if (userId && !store.getState().member && !isRetired())
      store.setState({ member: await openMember(userId) });
  }

  async function become(userId: string | undefined): Promise<void> {
    if (isRetired()) return;
    if (store.getState().member?.userId !== userId) {
      // They did not choose to go, so their unsent messages wait for their return.
      await leave('cache');
      if (!userId) return;
      pinLock.set(null);
      await secureStore.setItem(MEMBER_KEY, userId);
      store.setState({ member: await openMember(userId), endedBy: null });
    }
    store.getState().member?.connect();
  }

  const signOutAndWipe = (): Promise<void> =>
    inTurn(MEMBER_KEY, async () => {
      // Not awaited, so that signing out works offline. The device then stays on the list.
      if (store.getState().member) void request('account.signOut', {});
      await leave('everything').finally(() => signOut(getBackend().auth));
    });

  // A retired build stops at once, and leaves what it has not sent for the next one.
  updates.store.subscribe(({ isRequired }) => {
    if (isRequired) {
      store.getState().member?.close();
      store.setState({ member: null });
      return;
    }
    inTurn(MEMBER_KEY, async () => {
      await Promise.all([reopen(), getBackend().auth.authStateReady()]);
      await become(getBackend().auth.currentUser?.uid);
    }).catch(device.reportError);
  });

  return {
    store,
    restore: () => inTurn(MEMBER_KEY, reopen),
    connect: () =>
      onAuthStateChanged(getBackend().auth, (user) => {
        inTurn(MEMBER_KEY, () => become(user?.uid)).catch(device.reportError);
      }),
    noteRefusal(refusal) {
      const { reason } = refusal;
      if (!store.getState().member) return;
      if (reason !== 'session-ended' && reason !== 'account-deleted') return;
      store.setState({ endedBy: refusal });
      const leaving = reason === 'account-deleted' ? signOutAndWipe() : signOut(getBackend().auth);
      leaving.catch(device.reportError);
    },
    async signOut() {
      await store.getState().member?.calls.hangUpAndWait();
      await signOutAndWipe();
    },
  };
}
