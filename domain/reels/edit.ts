// How a reel is cut from its video, and what is laid over it.
import { clamp } from 'es-toolkit/math';
import { z } from 'zod';
import { MAX_VIDEO_MS, mediaKeySchema } from '../media/file';
import { SECOND_MS } from '../time';

export const MIN_REEL_S = 3;
export const MAX_REEL_S = 90;
const [SHORTEST_MS, LONGEST_MS] = [MIN_REEL_S * SECOND_MS, MAX_REEL_S * SECOND_MS];

const moment = z.int().min(0).max(MAX_VIDEO_MS);

export const reelEditSchema = z.strictObject({
  /** These three are places in the whole video. */
  startMs: moment,
  endMs: moment,
  coverMs: moment,
  soundStartMs: moment,
  /** How loud a sound from the library is. The video's own has the rest. */
  soundPercent: z.int().min(0).max(100),
  /** A see-through picture of the canvas, with the text and the drawing. */
  overlayKey: mediaKeySchema.nullable(),
});
export type ReelEdit = z.infer<typeof reelEditSchema>;

/** A length of zero is unknown, and the server ends the span with the video. */
export function firstEditOf(durationMs: number): ReelEdit {
  const endMs = Math.min(Math.round(durationMs) || LONGEST_MS, LONGEST_MS);
  return { startMs: 0, endMs, coverMs: 0, soundStartMs: 0, soundPercent: 100, overlayKey: null };
}

/** The other end follows where it must, and the cover stays within the span. */
export function withEndMoved(
  edit: ReelEdit,
  end: 'start' | 'end',
  toMs: number,
  durationMs: number,
): ReelEdit {
  let { startMs, endMs } = edit;
  if (end === 'start') {
    startMs = Math.max(0, Math.min(toMs, durationMs - SHORTEST_MS));
    endMs = Math.min(durationMs, clamp(endMs, startMs + SHORTEST_MS, startMs + LONGEST_MS));
  } else {
    endMs = Math.min(durationMs, Math.max(toMs, SHORTEST_MS));
    startMs = Math.max(0, clamp(startMs, endMs - LONGEST_MS, endMs - SHORTEST_MS));
  }
  return { ...edit, startMs, endMs, coverMs: clamp(edit.coverMs, startMs, endMs) };
}
