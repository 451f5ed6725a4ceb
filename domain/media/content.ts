// The kinds of message that carry a file or a place.
import { z } from 'zod';
import { mediaKeySchema } from './file';

const pictured = {
  mediaKey: mediaKeySchema,
  text: z.string(),
  width: z.number(),
  height: z.number(),
};

export const imageContentSchema = z.object({ kind: z.literal('image'), ...pictured });

export const videoContentSchema = z.object({
  kind: z.literal('video'),
  ...pictured,
  durationMs: z.number(),
  sizeBytes: z.number(),
});

export const voiceContentSchema = z.object({
  kind: z.literal('voice'),
  mediaKey: mediaKeySchema,
  durationMs: z.number(),
  /** One hexadecimal digit for each bar. */
  waveform: z.string(),
});

export const documentContentSchema = z.object({
  kind: z.literal('document'),
  mediaKey: mediaKeySchema,
  name: z.string(),
  sizeBytes: z.number(),
});

export const locationContentSchema = z.object({
  kind: z.literal('location'),
  lat: z.number(),
  lng: z.number(),
});
