// A status, who may see it, and the ring that tells each of them about it.
import { z } from 'zod';
import { mayReach, type Approach } from '../people/reach';
import { DAY_MS, storedInstant } from '../time';
import { statusAudienceSchema, type StatusAudience } from './audience';
import { storedSceneSchema } from './scene';

export const STATUS_LIFE_MS = DAY_MS;

/** Enough to list a status without fetching it. */
export const statusPointerSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  audience: statusAudienceSchema,
  createdAt: storedInstant,
  expiresAt: storedInstant,
});
export type StatusPointer = z.infer<typeof statusPointerSchema>;

export const statusSchema = statusPointerSchema.extend({ scene: storedSceneSchema });
export type Status = z.infer<typeof statusSchema>;

/** One author's statuses, by id, as far as one viewer may see them. */
export const ringSchema = z.object({
  authorId: z.string(),
  pointers: z.record(z.string(), statusPointerSchema),
  updatedAt: storedInstant,
});
export type Ring = z.infer<typeof ringSchema>;

export const viewingSchema = z.object({
  statusId: z.string(),
  viewerId: z.string(),
  viewedAt: storedInstant,
});
export type Viewing = z.infer<typeof viewingSchema>;

/**
 * A stranger's status reaches only those who take messages from everyone, so nobody can put one in
 * front of a teenager by adding them. firestore.rules states it again; one table of cases tests both.
 */
export function isInAudience(audience: StatusAudience, approach: Approach): boolean {
  const { isContact, isCloseFriend } = approach.sendersEdge;
  const from = approach.audience === 'everyone' ? 'everyone' : 'contacts';
  const isWelcome = mayReach({ ...approach, audience: from }).ok;
  return isContact && (audience === 'contacts' || isCloseFriend) && isWelcome;
}
