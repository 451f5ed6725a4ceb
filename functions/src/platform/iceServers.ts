// The operator's STUN and TURN servers, with credentials in the form that coturn's
// `use-auth-secret` checks.
import { createHmac } from 'node:crypto';
import { z } from 'zod';
import type { IceServer } from '@domain/calls/contracts';
import { HOUR_MS, SECOND_MS, type Instant } from '@domain/time';

// A call that reconnects shows them again, so they must outlast a long one.
const CREDENTIAL_LIFE_MS = 3 * HOUR_MS;

export const iceSettingsSchema = z
  .strictObject({
    stunUrls: z.array(z.string().regex(/^stuns?:[^\s/]+$/)).nonempty(),
    turn: z.strictObject({
      urls: z.array(z.string().regex(/^turns?:[^\s/]+$/)).nonempty(),
      secret: z.string().min(16),
    }),
  })
  .partial()
  .refine(({ stunUrls, turn }) => stunUrls ?? turn, 'Calls need "stunUrls" or "turn"');

export type IssueIceServers = (userId: string, now: Instant) => IceServer[];

export function createIceIssuer({
  stunUrls,
  turn,
}: z.infer<typeof iceSettingsSchema>): IssueIceServers {
  return (userId, now) => {
    const stun = stunUrls ? [{ urls: stunUrls }] : [];
    if (!turn) return stun;
    const username = `${Math.floor((now + CREDENTIAL_LIFE_MS) / SECOND_MS)}:${userId}`;
    const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
    return [...stun, { urls: turn.urls, username, credential }];
  };
}
