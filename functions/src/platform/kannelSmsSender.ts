// Sends SMS through a Kannel-style HTTP gateway in front of a carrier's SMPP link.
import { z } from 'zod';
import { CODE_LIFETIME_MINUTES } from '@domain/account/code';
import { SECOND_MS } from '@domain/time';
import type { SmsSender } from './server';
import { secureUrlSchema } from './transportSecurity';

const TIMEOUT_MS = 10 * SECOND_MS;
// "Sent." is the answer with Kannel's `immediate-sendsms-reply`.
const ACCEPTED = /^(0:|Sent\.)/;

export const kannelSettingsSchema = z.strictObject({
  url: secureUrlSchema,
  username: z.string().min(1),
  password: z.string().min(1),
  from: z.string().min(1),
});

export function createKannelSmsSender(settings: z.infer<typeof kannelSettingsSchema>): SmsSender {
  const { username, password, from } = settings;
  return {
    async send({ to, text, validMinutes = CODE_LIFETIME_MINUTES }) {
      const url = new URL(settings.url);
      const query = {
        username,
        password,
        from,
        to,
        text,
        // Without UCS-2, Arabic arrives as question marks.
        coding: '2',
        charset: 'UTF-8',
        // The gateway queues while its carrier link is down, and a late code is useless.
        validity: String(validMinutes),
      };
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

      const reply = await fetch(url, {
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}`);
      const verdict = await reply.text();
      if (verdict.startsWith('3:')) throw new Error('The SMS gateway has no link to the carrier');
      if (!ACCEPTED.test(verdict)) throw new Error('The SMS gateway did not accept the message');
    },
  };
}
