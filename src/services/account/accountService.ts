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
import { announceSecurityChanges } from './securityAlerts';
import { trackThisDevice, type DeviceIdentity } from './thisDevice';

export interface AccountService extends AreaService {
  store: StoreApi<AccountState>;
}

export function createAccountService(
  context: MemberContext,
  { pinLock, ...identity }: DeviceIdentity & { pinLock: PinLock },
): AccountService {
  const { userId, cache, request, database, scope } = context;
  const store = createAccountStore();
  return {
    store,
    restore: () =>
      Promise.all([
        mirrorValue(cache, store, 'account', z.output(accountSchema).nullable()),
        mirrorValue(cache, store, 'profile', profileSchema.nullable()),
        mirrorValue(cache, store, 'sessionId', z.string().nullable()),
        mirrorValue(cache, store, 'signInsAcceptedUpTo', z.number()),
      ]),
    connect() {
      scope.run(trackThisDevice(context, store, identity));
      announceSecurityChanges(context, store);
      database.watchDocument(paths.account(userId), accountSchema, {
        runsOffScreen: true,
        onValue(account) {
          // If it has been purged, the refusal signs this device out.
          if (!account) void request('account.checkSession', {});
          // A lock on unconfirmed devices alone is not in the account, and must not be cleared here.
          const lockedUntil = account?.pinLockedUntil ?? null;
          if (lockedUntil !== (store.getState().account?.pinLockedUntil ?? null))
            pinLock.set(lockedUntil);
          store.setState({ account });
        },
      });
      database.watchDocument(paths.profile(userId), profileSchema, {
        onValue: (profile) => store.setState({ profile }),
      });
    },
  };
}
