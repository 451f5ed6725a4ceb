// The life of a one-time code.
import { z } from 'zod';
import { MINUTE_MS, storedInstant } from '../time';

export const CODE_LIFETIME_MINUTES = 5;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
export const CODE_RESEND_WAIT_MS = MINUTE_MS;
export const CODE_TRIES = 5;
export const CODES_PER_ADDRESS_PER_HOUR = 6;
// Holds a day of guessing at someone's codes to one chance in 10,000.
export const CODES_PER_ADDRESS_PER_DAY = 20;
// Carriers put thousands of phones behind one address.
export const CODES_PER_IP_PER_HOUR = 600;

export const issuedCodeSchema = z.object({
  codeHash: z.string(),
  triesLeft: z.int(),
  resendAt: storedInstant,
  expiresAt: storedInstant,
});
