// Sends a one-time code. It never looks for an account, so its reply cannot reveal one.
import { once, randomInt } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import type { Address } from '@domain/account/address';
import {
  CODES_PER_ADDRESS_PER_DAY,
  CODES_PER_ADDRESS_PER_HOUR,
  CODES_PER_IP_PER_HOUR,
} from '@domain/account/code';
import { DONE, refuse, succeed, type Result } from '@domain/result';
import type { PublicHandler } from '../platform/handler';
import { perDay, perHour, consumeRateLimit, type RateLimit } from '../platform/rateLimit';
import type { Server } from '../platform/server';
import { addressKey } from './addresses';
import { issueCode, withdrawCode } from './codes';
import { describeCode } from './codeWording';

// About one write a second at the busiest hour, which is what one document should take.
const SMS_PER_COUNTER = 25_000;

function shareOfSms(dailyCap: number): [string, RateLimit] {
  const counters = Math.max(1, Math.ceil(dailyCap / SMS_PER_COUNTER));
  return [`sms:${randomInt(counters)}`, perDay(Math.floor(dailyCap / counters))];
}

// In order, so that one noisy caller cannot use up the day's SMS for everyone.
async function consumeRateLimits(server: Server, address: Address, ip: string): Promise<Result> {
  const rateLimits: [string, RateLimit][] = [
    [`codes-from:${ip}`, perHour(CODES_PER_IP_PER_HOUR)],
    [`codes-to:${addressKey(address)}`, perHour(CODES_PER_ADDRESS_PER_HOUR)],
    [`daily-codes-to:${addressKey(address)}`, perDay(CODES_PER_ADDRESS_PER_DAY)],
  ];
  if (address.kind === 'phone' && server.sms) rateLimits.push(shareOfSms(server.sms.dailyCap));

  for (const [subject, rateLimit] of rateLimits) {
    const spent = await consumeRateLimit(server, subject, rateLimit);
    if (!spent.ok) return spent;
  }
  return DONE;
}

export const requestCode: PublicHandler<'requestCode'> = {
  isPublic: true,
  async run(server, { ip }, { address, language }) {
    const sender = address.kind === 'phone' ? server.sms?.sender : server.mail;
    if (!sender) return refuse(address.kind === 'phone' ? 'sms-unavailable' : 'mail-unavailable');

    const mayIssue = once(() => consumeRateLimits(server, address, ip));
    const issued = await issueCode(server, address, mayIssue);
    if (!issued.ok) return issued;

    try {
      await sender.send({ to: address.value, ...describeCode(issued.value.code, language) });
    } catch (error) {
      const cause = String(error).replaceAll(address.value, '[address]');
      logger.error('A code could not be delivered', { kind: address.kind, cause });
      await withdrawCode(server, address);
      return refuse('code-undelivered');
    }
    return succeed({ resendAt: issued.value.resendAt });
  },
};
