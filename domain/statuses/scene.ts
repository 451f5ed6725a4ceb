// What a status shows. Everything is placed on one canvas of fixed size, which each screen scales,
// so a status looks the same on every phone.
import { z } from 'zod';
import { kindOfKey, mediaKeySchema } from '../media/file';
import { refuse, succeed, type Result } from '../result';
import { characterCount, isBlank, isLongerThan, tidyParagraphs } from '../text';
import { SECOND_MS } from '../time';
import { typedInput } from '../validation';
import { CANVAS, drawingSchema, inkSchema, strokeSchema } from './drawing';

export const MAX_STATUS_CHARACTERS = 500;
export const MAX_STATUS_LINES = 12;
export const TEXT_WIDTH = 480;
export const LINE_SPACING = 1.6;

// A camera that is stopped at a minute runs a little over.
const MAX_VIDEO_MS = 61 * SECOND_MS;
const SHORTEST_SHOWING_MS = 5 * SECOND_MS;
const READING_MS_PER_CHARACTER = 60;
const TEXT_SIZES = [60, 48, 38, 30];
const SMALLEST_TEXT_SIZE = 24;
// Of the widest font, as a share of its size.
const LETTER_WIDTH = 0.6;

export const STATUS_FONTS = ['plain', 'naskh', 'ruqaa', 'kufi', 'poster'] as const;
export type StatusFont = (typeof STATUS_FONTS)[number];

export const GRADIENT_GROUNDS = [
  'tigris',
  'dusk',
  'palm',
  'saffron',
  'orchid',
  'marsh',
  'ember',
  'night',
] as const;
export const PLAIN_GROUNDS = [
  'blue',
  'teal',
  'green',
  'amber',
  'red',
  'pink',
  'violet',
  'black',
] as const;
const groundSchema = z.enum([...GRADIENT_GROUNDS, ...PLAIN_GROUNDS]);
export type Ground = z.infer<typeof groundSchema>;

export function parseStatusText(typed: string): Result<string> {
  const text = isBlank(typed) ? '' : tidyParagraphs(typed);
  const isTooLong =
    isLongerThan(text, MAX_STATUS_CHARACTERS) || text.split('\n').length > MAX_STATUS_LINES;
  return isTooLong ? refuse('status-too-long') : succeed(text);
}

const letteringSchema = z.object({
  text: typedInput(parseStatusText),
  font: z.enum(STATUS_FONTS),
  ink: inkSchema,
  /** Its centre. */
  x: z.number().min(0).max(CANVAS.width),
  y: z.number().min(0).max(CANVAS.height),
});
export type Lettering = z.infer<typeof letteringSchema>;

const sceneMediaSchema = z.object({
  mediaKey: mediaKeySchema,
  width: z.number().default(CANVAS.width),
  height: z.number().default(CANVAS.height),
  durationMs: z.number().default(0),
});
export type SceneMedia = z.infer<typeof sceneMediaSchema>;

/** Unlike a new scene, a stored one may hold fields that only a later version knows. */
export const storedSceneSchema = z.object({
  ground: groundSchema,
  media: sceneMediaSchema.nullable(),
  strokes: z.array(strokeSchema),
  lettering: letteringSchema,
});

export const sceneSchema = z
  .strictObject({
    ground: groundSchema,
    media: sceneMediaSchema.strict().nullable(),
    strokes: drawingSchema,
    lettering: letteringSchema.strict(),
  })
  .refine((scene) => !isEmptyScene(scene), 'status-empty');
export type Scene = z.infer<typeof sceneSchema>;

export const BLANK_SCENE: Scene = {
  ground: 'tigris',
  media: null,
  strokes: [],
  lettering: { text: '', font: 'plain', ink: 'white', x: CANVAS.width / 2, y: CANVAS.height / 2 },
};

export function isEmptyScene(scene: {
  media: unknown;
  strokes: unknown[];
  lettering: { text: string };
}): boolean {
  return !scene.media && scene.strokes.length === 0 && isBlank(scene.lettering.text);
}

/** The device checks a file before it is uploaded, and the server by its own measures. */
export function sceneMediaOf(file: z.input<typeof sceneMediaSchema>): Result<SceneMedia> {
  const media = sceneMediaSchema.parse(file);
  return isTooLongForStatus(media) ? refuse('status-video-too-long') : succeed(media);
}

export function isTooLongForStatus({ durationMs }: { durationMs: number }): boolean {
  return durationMs > MAX_VIDEO_MS;
}

export function hasVideo({ media }: Scene): boolean {
  return media !== null && kindOfKey(media.mediaKey) === 'video';
}

/** The largest size at which the text takes about half of the canvas or less. */
export function textSizeOf(text: string): number {
  const lengths = text.split('\n').map((line) => Math.max(1, characterCount(line)));
  const heightAt = (size: number): number =>
    lengths.reduce(
      (rows, length) => rows + Math.ceil((length * LETTER_WIDTH * size) / TEXT_WIDTH),
      0,
    ) *
    size *
    LINE_SPACING;
  return TEXT_SIZES.find((size) => heightAt(size) <= CANVAS.height * 0.45) ?? SMALLEST_TEXT_SIZE;
}

export function showingMsOf({ media, lettering }: Scene): number {
  const readingMs = characterCount(lettering.text) * READING_MS_PER_CHARACTER;
  return Math.max(media?.durationMs || SHORTEST_SHOWING_MS, readingMs);
}
