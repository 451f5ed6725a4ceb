// Who is signed in. The last member's data opens from the device before Firebase is asked,
// because Firebase waits on the network before it answers.
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '@/types/device';
import { takeTurns } from '@/utils/takeTurns';
import type { PinLock } from './account/pinLock';
import type { Backend } from './core/backend';
import { cacheFolder, keptFolder } from './media/filePaths';
import type { MemberServices } from './memberServices';
import { memberPrefix } from './storage/format';
import { openRows } from './storage/rows';
import type { Updates } from './updates';

const MEMBER_KEY = 'signedInUserId';

export interface SessionState {
  member: MemberServices | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  restore(): Promise<void>;
  /** Watches Firebase's view of who is signed in, until the returned function is called. */
  connect(): () => void;
  /** Removes everything of the member's from the device, unsent messages included. */
  signOut(): Promise<void>;
  /** Leaves a session that was ended from another device. */
  expire(): void;
}

interface Parts {
  device: Device;
  pinLock: PinLock;
  updates: Updates;
  getBackend(): Backend;
  openMember(userId: string): Promise<MemberServices>;
}

export function createSession({
  device,
  pinLock,
  updates,
  getBackend,
  openMember,
}: Parts): Session {
  const { files, secureStore, storage } = device;
  const store = createStore<SessionState>(() => ({ member: null }));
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
      await secureStore.setItem(MEMBER_KEY, userId);
      store.setState({ member: await openMember(userId) });
    }
    store.getState().member?.connect();
  }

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
    expire: () => void signOut(getBackend().auth).catch(device.reportError),
    signOut: () =>
      inTurn(MEMBER_KEY, async () => {
        await store.getState().member?.calls.hangUpAndWait();
        await Promise.all([leave('everything'), signOut(getBackend().auth)]);
      }),
  };
}
