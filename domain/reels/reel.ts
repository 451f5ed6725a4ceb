// A reel, and the limits on publishing one.
import { z } from 'zod';
import { engagementSchema } from '../engagement/piece';
import { idSchema } from '../ids';
import { mediaKeySchema } from '../media/file';
import { DONE, refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyParagraphs } from '../text';
import { SECOND_MS, storedInstant } from '../time';
import { typedInput } from '../validation';
import { MAX_REEL_S, MIN_REEL_S, reelEditSchema } from './edit';
import { renditionSchema } from './renditions';
import { soundCreditSchema } from './sound';

export const MAX_CAPTION_CHARACTERS = 300;
export const MAX_TOPICS = 3;
// An encoder may drop the last frame, and a camera stops a little after its limit.
const SHORTEST_MS = MIN_REEL_S * SECOND_MS - 100;
const LONGEST_MS = MAX_REEL_S * SECOND_MS + 500;

export const TOPICS = [
  'comedy',
  'music',
  'food',
  'football',
  'places',
  'nature',
  'art',
  'learning',
] as const;
export const topicSchema = z.enum(TOPICS);
export type Topic = z.infer<typeof topicSchema>;

export function checkReelLength(durationMs: number): Result {
  if (durationMs < SHORTEST_MS) return refuse('reel-too-short');
  return durationMs > LONGEST_MS ? refuse('reel-too-long') : DONE;
}

export function parseReelCaption(typed: string): Result<string> {
  if (isLongerThan(typed.trim(), 2 * MAX_CAPTION_CHARACTERS))
    return refuse('reel-caption-too-long');
  const caption = tidyParagraphs(typed);
  if (isLongerThan(caption, MAX_CAPTION_CHARACTERS)) return refuse('reel-caption-too-long');
  return succeed(isBlank(caption) ? '' : caption);
}

/** What the author chooses. With no sound, the video keeps its own. */
export const reelFormSchema = z.strictObject({
  caption: typedInput(parseReelCaption),
  topics: z.array(topicSchema).max(MAX_TOPICS),
  soundId: idSchema.nullable(),
  /** Without one, the whole video is the reel. */
  edit: reelEditSchema.optional(),
  allowsExport: z.boolean().optional(),
});
export type ReelForm = z.infer<typeof reelFormSchema>;

export const reelOrderSchema = reelFormSchema.extend({ videoKey: mediaKeySchema });
export type ReelOrder = z.infer<typeof reelOrderSchema>;

export const reelSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  videoKey: z.string(),
  caption: z.string(),
  topics: z.array(topicSchema),
  sound: soundCreditSchema.nullable(),
  /** Smallest first. Empty until it is ready. */
  renditions: z.array(renditionSchema),
  durationS: z.number(),
  /** Width over height. */
  aspect: z.number(),
  /** Whether others may take the video out of the app, with a watermark. */
  allowsExport: z.boolean().optional(),
  createdAt: storedInstant,
});
export type Reel = z.infer<typeof reelSchema>;

export const shownReelSchema = reelSchema.extend({ engagement: engagementSchema });
export type ShownReel = z.infer<typeof shownReelSchema>;

/** The random part of its video's key, so that one upload makes one reel however often it is asked. */
export function reelIdOf(videoKey: string): string {
  return videoKey.replace(/^[^_]*_|\.\w+$/g, '');
}
