// The signed-in member's own account, kept in step with the server.
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { accountSchema } from '@domain/account/account';
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { createAccountStore, type AccountState } from '@/stores/accountStore';
import type { AreaService, MemberContext } from '../core/memberContext';
import { mirrorValue } from '../storage/mirror';
import type { PinLock } from './pinLock';

export interface AccountService extends AreaService {
  store: StoreApi<AccountState>;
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
  };
}
