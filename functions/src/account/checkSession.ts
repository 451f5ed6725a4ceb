// Lets a device that was denied a read ask whether it has been signed out. The gate gives the answer.
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const checkSession: Handler<'account.checkSession'> = {
  rateLimit: perHour(200),
  allowsNoProfile: true,
  allowsSuspended: true,
  run: async () => DONE,
};
