// How many codes may be sent: from a network, to an address, and to everyone in a day.
import { randomInt } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import type { Address } from '@domain/account/address';
import {
  CODES_PER_ADDRESS_PER_DAY,
  CODES_PER_ADDRESS_PER_HOUR,
  CODES_PER_IP_PER_HOUR,
} from '@domain/account/code';
import { DONE, succeed, type Result } from '@domain/result';
import { consumeRateLimit, perDay, perHour, type RateLimit } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { addressKey } from './addresses';

// About one write a second at the busiest hour, which is what one document should take.
const CODES_PER_COUNTER = 25_000;
const PAST_THE_CAP = perDay(3);

type Limit = [subject: string, rateLimit: RateLimit];

export interface CodePermit {
  isCapSpent: boolean;
  /** For a code that could not be sent. */
  refund(): Promise<unknown>;
}

function shareOfCap({ kind }: Address, dailyCap: number): Limit {
  const counters = Math.ceil(dailyCap / CODES_PER_COUNTER);
  return [`${kind}-codes:${randomInt(counters)}`, perDay(Math.floor(dailyCap / counters))];
}

async function consumeInOrder(server: Server, limits: Limit[]): Promise<Result> {
  for (const limit of limits) {
    const spent = await consumeRateLimit(server, ...limit);
    if (!spent.ok) return spent;
  }
  return DONE;
}

export async function permitCode(
  server: Server,
  { address, ip, dailyCap }: { address: Address; ip: string; dailyCap: number },
): Promise<Result<CodePermit>> {
  const key = addressKey(address);
  const ownLimits: Limit[] = [
    [`codes-to:${key}`, perHour(CODES_PER_ADDRESS_PER_HOUR)],
    [`daily-codes-to:${key}`, perDay(CODES_PER_ADDRESS_PER_DAY)],
  ];
  // The cap comes last, so that one noisy caller cannot use it up.
  const fromNetwork: Limit = [`codes-from:${ip}`, perHour(CODES_PER_IP_PER_HOUR)];
  const allowed = await consumeInOrder(server, [fromNetwork, ...ownLimits]);
  if (!allowed.ok) return allowed;

  const isCapSpent = !(await consumeRateLimit(server, ...shareOfCap(address, dailyCap))).ok;
  if (isCapSpent) {
    logger.error('The daily cap on codes is spent', { kind: address.kind, dailyCap });
    const pastTheCap: Limit = [`codes-past-cap-to:${key}`, PAST_THE_CAP];
    const stillAllowed = await consumeRateLimit(server, ...pastTheCap);
    if (!stillAllowed.ok) return stillAllowed;
    ownLimits.push(pastTheCap);
  }
  const refund = (): Promise<unknown> =>
    Promise.all(ownLimits.map((limit) => consumeRateLimit(server, ...limit, -1)));
  return succeed({ isCapSpent, refund });
}
