// Server actions for a member's profile and who follows it.
import { z } from 'zod';
import { personSchema } from '../account/profile';
import { chosenAtSchema } from '../choice';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { pageCursorSchema, pageSchemaOf } from '../page';

/** A feed asks after each of them, so there is a limit. */
export const MAX_FOLLOWED = 1000;

export const FOLLOW_SIDES = ['followers', 'following'] as const;
export type FollowSide = (typeof FOLLOW_SIDES)[number];

/** Only the member sees who has asked to follow them. */
export const FOLLOW_LISTS = [...FOLLOW_SIDES, 'requests'] as const;
export type FollowList = (typeof FOLLOW_LISTS)[number];

export const profileCountsSchema = z.object({
  posts: z.int(),
  followers: z.int(),
  following: z.int(),
  /** Only for the member themselves, and only if there are any. */
  requests: z.int().optional(),
  /** The caller may not see what this member publishes, so the counts are zero. */
  isHidden: z.literal(true).optional(),
});
export type ProfileCounts = z.infer<typeof profileCountsSchema>;

const personInput = z.strictObject({ userId: idSchema });

export const profileContracts = {
  'people.acceptFollower': { input: personInput, output: z.null() },
  'people.count': { input: personInput, output: profileCountsSchema },
  'people.listFollows': {
    input: z.strictObject({
      userId: idSchema,
      side: z.enum(FOLLOW_LISTS),
      after: pageCursorSchema.nullable(),
    }),
    output: pageSchemaOf(personSchema),
  },
  /** Also declines a request. */
  'people.removeFollower': { input: personInput, output: z.null() },
  'people.setFollowed': {
    input: z.strictObject({ userId: idSchema, isFollowed: z.boolean(), chosenAt: chosenAtSchema }),
    output: z.literal('requested').nullable(),
  },
  'people.setPrivate': { input: z.strictObject({ isPrivate: z.boolean() }), output: z.null() },
} satisfies Contracts;
