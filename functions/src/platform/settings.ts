// Checks the operator's settings and builds the real adapters from them.
import { z } from 'zod';
import { tierSettingsSchema } from '@domain/wallet/tiers';
import { createIceIssuer, iceSettingsSchema } from './iceServers';
import { createKannelSmsSender, kannelSettingsSchema } from './kannelSmsSender';
import { createS3Bucket, s3SettingsSchema } from './s3Bucket';
import type { Adapters } from './server';
import { createSmtpMailSender, smtpSettingsSchema } from './smtpMailSender';

const DEFAULT_MAIL_CAP = 20_000;

const dailyCap = z.int().positive();
const mediaSettingsSchema = z.strictObject({ media: s3SettingsSchema.optional() });
const settingsSchema = mediaSettingsSchema
  .extend({
    pepper: z.string().min(32),
    tiers: tierSettingsSchema,
    calls: iceSettingsSchema.optional(),
    mail: smtpSettingsSchema.extend({ dailyCap: dailyCap.default(DEFAULT_MAIL_CAP) }).optional(),
    sms: kannelSettingsSchema.extend({ dailyCap }).optional(),
  })
  .refine(({ mail, sms }) => mail ?? sms, 'Sign-in needs a "mail" or an "sms" section');

function parseSecret<Value>(name: string, schema: z.ZodType<Value>, raw: unknown): Value {
  const parsed = schema.safeParse(raw);
  if (!parsed.success) throw new Error(`${name} is not valid:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

export function bucketFromSettings(raw: unknown): Adapters['bucket'] {
  const { media } = parseSecret('ISTIKAN_MEDIA_SETTINGS', mediaSettingsSchema, raw);
  return media ? createS3Bucket(media) : null;
}

export function adaptersFromSettings(raw: unknown): Adapters {
  const settings = parseSecret('ISTIKAN_SETTINGS', settingsSchema, raw);
  const { pepper, tiers, calls, mail, media, sms } = settings;
  return {
    pepper,
    tiers,
    bucket: bucketFromSettings({ media }),
    issueIceServers: calls ? createIceIssuer(calls) : null,
    mail: mail ? { sender: createSmtpMailSender(mail), dailyCap: mail.dailyCap } : null,
    sms: sms ? { sender: createKannelSmsSender(sms), dailyCap: sms.dailyCap } : null,
  };
}
