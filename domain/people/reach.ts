// "May A reach B": the one rule behind messages, money and every other approach.
// firestore.rules states it again for direct writes; one table of cases tests both.
import { z } from 'zod';
import { DONE, refuse, type Result } from '../result';

export const audienceSchema = z.enum(['everyone', 'contacts', 'nobody']);
export type Audience = z.infer<typeof audienceSchema>;

export const privacySchema = z.object({
  whoCanMessage: audienceSchema,
  whoCanCall: audienceSchema,
  whoCanAddToGroups: audienceSchema,
  whoCanComment: audienceSchema,
  whoCanTag: audienceSchema,
  whoCanPay: audienceSchema,
  whoCanFindByNumber: audienceSchema.default('everyone'),
  whoCanSeePhoto: audienceSchema.default('everyone'),
});
export type Privacy = z.infer<typeof privacySchema>;

/** What one member has decided about another. */
export const edgeSchema = z.object({
  isContact: z.boolean().default(false),
  /** The member has written to them. It opens their chat, and nothing else. */
  mayAnswer: z.boolean().default(false),
  isBlocked: z.boolean().default(false),
  /** They were a contact until they were blocked. */
  wasContact: z.boolean().default(false),
  isFollowed: z.boolean().default(false),
  /** The member has asked to follow their private account. */
  isRequested: z.boolean().default(false),
  /** Their reels are kept out of feeds and Explore. */
  isHidden: z.boolean().default(false),
  isCloseFriend: z.boolean().default(false),
  isStatusMuted: z.boolean().default(false),
});
export type Edge = z.infer<typeof edgeSchema>;

export const NO_EDGE: Edge = edgeSchema.parse({});

export function followsOrAsks({ isFollowed, isRequested }: Edge): boolean {
  return isFollowed || isRequested;
}

export function defaultPrivacy(isMinor: boolean): Privacy {
  const audience = isMinor ? 'contacts' : 'everyone';
  return {
    whoCanMessage: audience,
    whoCanCall: audience,
    whoCanAddToGroups: audience,
    whoCanComment: audience,
    whoCanTag: audience,
    whoCanPay: audience,
    whoCanFindByNumber: audience,
    whoCanSeePhoto: audience,
  };
}

export interface Approach {
  sendersEdge: Edge;
  recipientsEdge: Edge;
  audience: Audience;
  isMessage?: boolean;
}

/** Being blocked reads the same as a privacy setting, so a refusal never reveals a block. */
export function mayReach({ sendersEdge, recipientsEdge, audience, isMessage }: Approach): Result {
  if (sendersEdge.isBlocked) return refuse('you-blocked');
  const isKnown = recipientsEdge.isContact || (isMessage && recipientsEdge.mayAnswer);
  const isWelcome = audience === 'everyone' || (audience === 'contacts' && isKnown);
  return isWelcome && !recipientsEdge.isBlocked ? DONE : refuse('cannot-reach');
}
