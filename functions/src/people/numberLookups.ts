// How many mobile numbers a member may look up in a day.
import type { Result } from '@domain/result';
import type { Caller } from '../platform/handler';
import { consumeRateLimit, perDay } from '../platform/rateLimit';
import type { Server } from '../platform/server';

// Enough for a large address book twice over, and too few to walk through a carrier's range.
const FOR_A_MEMBER = perDay(10_000);
// Accounts with no SIM cost nothing to make, so those on one network also share a limit.
const FOR_A_NETWORK = perDay(20_000);

export async function consumeNumberLookups(
  server: Server,
  { userId, account, ip }: Caller & { ip: string },
  count: number,
): Promise<Result> {
  const own = await consumeRateLimit(server, `matched-numbers:${userId}`, FOR_A_MEMBER, count);
  if (!own.ok || account.phone) return own;
  return consumeRateLimit(server, `numbers-from:${ip}`, FOR_A_NETWORK, count);
}
