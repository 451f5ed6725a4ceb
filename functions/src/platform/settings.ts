// Checks the operator's settings and builds the real adapters from them.
import { z } from 'zod';
import { tierSettingsSchema } from '@domain/wallet/tiers';
import { createIceIssuer, iceSettingsSchema } from './iceServers';
import { createKannelSmsSender, kannelSettingsSchema } from './kannelSmsSender';
import { createS3Bucket, s3SettingsSchema } from './s3Bucket';
import type { Adapters } from './server';
import { createSmtpMailSender, smtpSettingsSchema } from './smtpMailSender';

const settingsSchema = z
  .strictObject({
    pepper: z.string().min(32),
    tiers: tierSettingsSchema,
    calls: iceSettingsSchema.optional(),
    mail: smtpSettingsSchema.optional(),
    media: s3SettingsSchema.optional(),
    sms: kannelSettingsSchema.extend({ dailyCap: z.int().positive() }).optional(),
  })
  .refine(({ mail, sms }) => mail ?? sms, 'Sign-in needs a "mail" or an "sms" section');

export function adaptersFromSettings(raw: unknown): Adapters {
  const parsed = settingsSchema.safeParse(raw);
  if (!parsed.success) {
    throw new Error(`ISTIKAN_SETTINGS is not valid:\n${z.prettifyError(parsed.error)}`);
  }
  const { pepper, calls, mail, media, sms } = parsed.data;
  return {
    pepper,
    tiers: parsed.data.tiers,
    bucket: media ? createS3Bucket(media) : null,
    issueIceServers: calls ? createIceIssuer(calls) : null,
    mail: mail ? createSmtpMailSender(mail) : null,
    sms: sms ? { sender: createKannelSmsSender(sms), dailyCap: sms.dailyCap } : null,
  };
}
