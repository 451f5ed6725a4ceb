// Server actions for reels. Every list comes from one, since a rule cannot filter out blocks.
import { z } from 'zod';
import { personSchema } from '../account/profile';
import { chosenAtSchema } from '../choice';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { variantKeySchema } from '../media/file';
import { pageCursorSchema, pageSchemaOf } from '../page';
import { typedInput } from '../validation';
import { insightsSchema } from './insights';
import {
  MAX_CAPTION_CHARACTERS,
  parseReelCaption,
  reelOrderSchema,
  shownReelSchema,
  topicSchema,
} from './reel';

export const MAX_WATCHES_AT_ONCE = 30;

const feedSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('forYou') }),
  z.strictObject({ kind: z.literal('following') }),
  z.strictObject({ kind: z.literal('popular') }),
  z.strictObject({ kind: z.literal('saved') }),
  z.strictObject({ kind: z.literal('explore'), topic: topicSchema.nullable() }),
  z.strictObject({
    kind: z.literal('hashtag'),
    hashtag: z.string().max(2 * MAX_CAPTION_CHARACTERS),
  }),
  z.strictObject({ kind: z.literal('sound'), soundId: idSchema }),
  z.strictObject({ kind: z.literal('author'), userId: idSchema }),
  z.strictObject({ kind: z.literal('one'), reelId: idSchema }),
]);
export type Feed = z.infer<typeof feedSchema>;

const watchSchema = z.strictObject({
  reelId: idSchema,
  signal: z.enum(['dismissed', 'skipped', 'watched', 'finished']),
});
export type Watch = z.infer<typeof watchSchema>;

const reelInput = z.strictObject({ reelId: idSchema });

export const reelContracts = {
  /** Starts its encoding. A repeat retries a reel that failed. */
  publishReel: { input: reelOrderSchema, output: z.enum(['processing', 'ready']) },
  'reels.listUnfinished': {
    input: z.strictObject({}),
    output: z.array(z.object({ order: reelOrderSchema, hasFailed: z.boolean() })),
  },
  'reels.delete': { input: reelInput, output: z.null() },
  'reels.editCaption': {
    input: reelInput.extend({ caption: typedInput(parseReelCaption) }),
    output: z.null(),
  },
  'reels.setAllowsExport': {
    input: reelInput.extend({ allowsExport: z.boolean() }),
    output: z.null(),
  },
  /** The key of its copy with a watermark, or null once an encoding of that has begun. */
  'reels.export': { input: reelInput, output: variantKeySchema.nullable() },
  'reels.getInsights': {
    input: z.strictObject({
      period: z.enum(['week', 'month']),
      periodsAgo: z.int().min(0).max(520),
    }),
    output: insightsSchema,
  },
  'reels.list': {
    input: z.strictObject({ feed: feedSchema, after: pageCursorSchema.nullable() }),
    output: pageSchemaOf(shownReelSchema),
  },
  'reels.recordWatches': {
    input: z.strictObject({ watches: z.array(watchSchema).max(MAX_WATCHES_AT_ONCE) }),
    output: z.null(),
  },
  'reels.setHidden': {
    input: z.strictObject({ userId: idSchema, isHidden: z.boolean(), chosenAt: chosenAtSchema }),
    output: z.null(),
  },
  'reels.search': {
    input: z.strictObject({ query: z.string().max(200) }),
    output: z.object({ people: z.array(personSchema), hashtags: z.array(z.string()) }),
  },
} satisfies Contracts;
