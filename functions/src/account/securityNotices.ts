// Tells every address of an account about a change that a thief would make. No notice names an
// amount, since whoever holds the SIM reads it too.
import { logger } from 'firebase-functions/logger';
import { addressesOf } from '@domain/account/account';
import type { Address } from '@domain/account/address';
import type { Language } from '@domain/language';
import type { Caller } from '../platform/handler';
import { consumeRateLimit, perDay } from '../platform/rateLimit';
import type { Server } from '../platform/server';

type SecurityEvent = 'addressChanged' | 'firstPin' | 'resetBegun' | 'resetDone';

const SMS_OF_ONE_KIND = perDay(5);
const VALID_MINUTES = 72 * 60;

const WORDING: Record<Language, Record<SecurityEvent | 'subject' | 'advice', string>> = {
  ar: {
    subject: 'تنبيه من استكان',
    addressChanged: 'تغيّر رقم حسابك أو بريده.',
    firstPin: 'وُضع رقم سري لحسابك من جهاز جديد.',
    resetBegun: 'طُلبت إعادة تعيين رقمك السري.',
    resetDone: 'أُعيد تعيين رقمك السري.',
    advice: 'إن لم تكن أنت فافتح استكان الآن.',
  },
  ckb: {
    subject: 'ئاگاداریی ئیستیکان',
    addressChanged: 'ژمارە یان ئیمەیڵی هەژمارەکەت گۆڕا.',
    firstPin: 'لە ئامێرێکی نوێوە ژمارەی نهێنی دانرا.',
    resetBegun: 'داوای نوێکردنەوەی ژمارە نهێنییەکەت کرا.',
    resetDone: 'ژمارە نهێنییەکەت نوێ کرایەوە.',
    advice: 'ئەگەر تۆ نەبوویت، ئێستا ئیستیکان بکەوە.',
  },
  en: {
    subject: 'Istikan alert',
    addressChanged: 'The number or e-mail address of your account was changed.',
    firstPin: 'A PIN was set for your account from a new device.',
    resetBegun: 'Someone asked to reset your PIN.',
    resetDone: 'Your PIN was reset.',
    advice: 'If this was not you, open Istikan now.',
  },
};

/** The change has been made, so a notice that cannot be sent is only logged. */
export async function sendSecurityNotice(
  server: Server,
  { userId, account }: Pick<Caller, 'userId' | 'account'>,
  event: SecurityEvent,
  alsoTo: Address[] = [],
): Promise<void> {
  const { subject, advice, [event]: news } = WORDING[account.language];
  const text = `${subject}: ${news} ${advice}`;

  async function send({ kind, value: to }: Address): Promise<void> {
    if (kind === 'email') return server.mail?.sender.send({ to, subject, text });
    const allowed = await consumeRateLimit(
      server,
      `notices:${userId}:${event}:${to}`,
      SMS_OF_ONE_KIND,
    );
    if (allowed.ok) await server.sms?.sender.send({ to, text, validMinutes: VALID_MINUTES });
  }

  await Promise.all(
    [...addressesOf(account), ...alsoTo].map((address) =>
      send(address).catch((error: unknown) => {
        const cause = String(error).replaceAll(address.value, '[address]');
        logger.error('A security notice could not be delivered', { kind: address.kind, cause });
      }),
    ),
  );
}
