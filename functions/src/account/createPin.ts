// Sets a member's first PIN.
import { refuse, succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { setFirstPin } from './firstPin';

export const createPin: Handler<'account.createPin'> = {
  rateLimit: perHour(20),
  allowsSuspended: true,
  run: (server, caller, { pin }) =>
    setFirstPin(server, caller, pin, ({ hasPin }) =>
      hasPin ? refuse('pin-already-set') : succeed({}),
    ),
};
