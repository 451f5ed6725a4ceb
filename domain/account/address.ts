// The two things that a code can be sent to: a mobile number or an e-mail address.
import { z } from 'zod';
import { parseMobileNumber } from '../people/phone';
import { refuse, succeed, type Result } from '../result';
import { foldTyped } from '../text';
import { typedInput } from '../validation';

const MAX_EMAIL_LENGTH = 254;

export function parseEmail(typed: string): Result<string> {
  if (typed.length > MAX_EMAIL_LENGTH) return refuse('email-invalid');
  const email = foldTyped(typed)
    .toLowerCase()
    .replace(/^mailto:/, '');
  return z.regexes.email.test(email) ? succeed(email) : refuse('email-invalid');
}

export const addressSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('phone'), value: typedInput(parseMobileNumber) }),
  z.strictObject({ kind: z.literal('email'), value: typedInput(parseEmail) }),
]);

export type Address = z.infer<typeof addressSchema>;
export type AddressKind = Address['kind'];
