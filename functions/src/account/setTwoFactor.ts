// Turns the PIN at sign-in on or off. The PIN itself stays, for the wallet.
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changeAccountWithPin } from './changeAccount';

export const setTwoFactor: Handler<'account.setTwoFactor'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  run: (server, caller, { pin, enabled }) =>
    changeAccountWithPin(server, caller, pin, () => succeed({ twoFactorEnabled: enabled })),
};
