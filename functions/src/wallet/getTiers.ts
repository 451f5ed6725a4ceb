// The operator's limits for each tier. The app knows the member's own from their account.
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const getTiers: Handler<'wallet.getTiers'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  run: async ({ tiers }) => succeed(tiers),
};
