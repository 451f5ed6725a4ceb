// Sends e-mail by SMTP.
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { SECOND_MS } from '@domain/time';
import type { MailSender } from './server';
import { isOwnMachine } from './transportSecurity';

const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 10 * SECOND_MS;

export const smtpSettingsSchema = z.strictObject({
  host: z.string().min(1),
  port: z.int().min(1).max(65_535),
  from: z.string().min(1),
  auth: z.strictObject({ user: z.string(), pass: z.string() }).optional(),
});

export function createSmtpMailSender(settings: z.infer<typeof smtpSettingsSchema>): MailSender {
  const { host, port, from, auth } = settings;
  const transport = createTransport({
    host,
    port,
    auth,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isOwnMachine(host),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
