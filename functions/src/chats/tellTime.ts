// Does nothing. Every reply carries the server's time, which is all that the caller wants.
import { DONE } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const tellTime: Handler<'chats.tellTime'> = {
  rateLimit: perHour(60),
  allowsSuspended: true,
  run: async () => DONE,
};
