// Tells a phone which servers can help it reach the other.
import { refuse, succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const getIceServers: Handler<'calls.getIceServers'> = {
  rateLimit: perHour(60),
  run: async ({ issueIceServers, now }, { userId }) =>
    issueIceServers ? succeed(issueIceServers(userId, now())) : refuse('calls-unavailable'),
};
