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

export const profileCountsSchema = z.object({
  posts: z.int(),
  followers: z.int(),
  following: z.int(),
});
export type ProfileCounts = z.infer<typeof profileCountsSchema>;

export const profileContracts = {
  'people.count': { input: z.strictObject({ userId: idSchema }), output: profileCountsSchema },
  'people.listFollows': {
    input: z.strictObject({
      userId: idSchema,
      side: z.enum(FOLLOW_SIDES),
      after: pageCursorSchema.nullable(),
    }),
    output: pageSchemaOf(personSchema),
  },
  'people.setFollowed': {
    input: z.strictObject({ userId: idSchema, isFollowed: z.boolean(), chosenAt: chosenAtSchema }),
    output: z.null(),
  },
} satisfies Contracts;
