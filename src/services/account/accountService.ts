// The signed-in member's own account: kept in step with the server, and changed through it.
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { accountSchema } from '@domain/account/account';
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { createAccountStore, type AccountState } from '@/stores/accountStore';
import type { Action } from '../core/api';
import type { AreaService, MemberContext } from '../core/memberContext';
import { mirrorValue } from '../storage/mirror';
import type { PinLock } from './pinLock';

export interface AccountService extends AreaService {
  store: StoreApi<AccountState>;
  addAddress: Action<'account.addAddress'>;
  cancelDeletion: Action<'account.cancelDeletion'>;
  cancelPinReset: Action<'account.cancelPinReset'>;
  changePin: Action<'account.changePin'>;
  checkUsername: Action<'account.checkUsername'>;
  createPin: Action<'account.createPin'>;
  createProfile: Action<'account.createProfile'>;
  endOtherSessions: Action<'account.endOtherSessions'>;
  requestDeletion: Action<'account.requestDeletion'>;
  setTwoFactor: Action<'account.setTwoFactor'>;
  updateProfile: Action<'account.updateProfile'>;
}

export function createAccountService(
  { userId, cache, request, database }: MemberContext,
  pinLock: PinLock,
): AccountService {
  const store = createAccountStore();
  return {
    store,
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'account', z.output(accountSchema).nullable()),
        mirrorValue(cache, store, 'profile', profileSchema.nullable()),
      ]),
    connect() {
      database.watchDocument(paths.account(userId), accountSchema, {
        runsOffScreen: true,
        onValue(account) {
          // If it has been purged, the refusal signs this device out.
          if (!account) void request('account.checkSession', {});
          store.setState({ account });
          pinLock.set(account?.pinLockedUntil ?? null);
        },
      });
      database.watchDocument(paths.profile(userId), profileSchema, {
        onValue: (profile) => store.setState({ profile }),
      });
    },
    addAddress: (input) => request('account.addAddress', input),
    cancelDeletion: (input) => request('account.cancelDeletion', input),
    cancelPinReset: (input) => request('account.cancelPinReset', input),
    changePin: (input) => request('account.changePin', input),
    checkUsername: (input) => request('account.checkUsername', input),
    createPin: (input) => request('account.createPin', input),
    createProfile: (input) => request('account.createProfile', input),
    endOtherSessions: (input) => request('account.endOtherSessions', input),
    requestDeletion: (input) => request('account.requestDeletion', input),
    setTwoFactor: (input) => request('account.setTwoFactor', input),
    updateProfile: (input) => request('account.updateProfile', input),
  };
}
