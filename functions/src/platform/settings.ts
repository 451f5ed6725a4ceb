// Checks the operator's settings and builds the real adapters from them.
import { z } from 'zod';
import { createKannelSmsSender, kannelSettingsSchema } from './kannelSmsSender';
import type { Facilities } from './server';
import { createSmtpMailSender, smtpSettingsSchema } from './smtpMailSender';

const settingsSchema = z
  .strictObject({
    pepper: z.string().min(32),
    mail: smtpSettingsSchema.optional(),
    sms: kannelSettingsSchema.extend({ dailyCap: z.int().positive() }).optional(),
  })
  .refine(({ mail, sms }) => mail ?? sms, 'Sign-in needs a "mail" or an "sms" section');

export function facilitiesFromSettings(raw: unknown): Facilities {
  const parsed = settingsSchema.safeParse(raw);
  if (!parsed.success) {
    throw new Error(`ISTIKAN_SETTINGS is not valid:\n${z.prettifyError(parsed.error)}`);
  }
  const { pepper, mail, sms } = parsed.data;
  return {
    pepper,
    mail: mail ? createSmtpMailSender(mail) : null,
    sms: sms ? { sender: createKannelSmsSender(sms), dailyCap: sms.dailyCap } : null,
  };
}
