// Removes the number or the e-mail address of an account that has both.
import { addressesOf } from '@domain/account/account';
import { checkEstablished } from '@domain/account/newDevice';
import { DONE, refuse, succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeAccountWithPin } from './changeAccount';
import { sendSecurityNotice } from './securityNotices';
import { releaseAddress } from './setAddress';

export const removeAddress: Handler<'account.removeAddress'> = {
  rateLimit: perHour(20),
  async run(server, caller, { kind, pin }) {
    if (!caller.account[kind]) return DONE;
    const removed = await changeAccountWithPin(server, caller, pin, (account, writes) => {
      if (addressesOf({ ...account, [kind]: null }).length === 0) return refuse('address-last');
      const allowed = checkEstablished(account, caller.session, server.now());
      return allowed.ok ? succeed(releaseAddress(server, writes, account, kind)) : allowed;
    });
    if (removed.ok) await sendSecurityNotice(server, caller, 'addressChanged');
    return removed;
  },
};
