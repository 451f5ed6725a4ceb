// The member's reels, statuses and posts that are not published yet. The schema is also the format
// of what the device stores.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { reelFormSchema } from '@domain/reels/reel';
import { librarySoundSchema } from '@domain/reels/sound';
import type { Refusal } from '@domain/result';
import { statusAudienceSchema } from '@domain/statuses/audience';
import { storedSceneSchema } from '@domain/statuses/scene';

// Lazy, because most starts of the app have none to read.
export const savedPublicationSchema = z.lazy(() =>
  z.object({
    work: z.discriminatedUnion('kind', [
      z.object({
        kind: z.literal('reel'),
        id: z.string(),
        /** A local key, or the server's for a reel that another device uploaded. */
        videoKey: z.string().nullable(),
        // A draft's caption may still be too long.
        form: reelFormSchema.extend({ caption: z.string() }),
        /** These three are for the composer alone. */
        durationMs: z.number().optional(),
        scene: storedSceneSchema.optional(),
        sound: librarySoundSchema.nullish(),
      }),
      z.object({
        kind: z.literal('status'),
        id: z.string(),
        audience: statusAudienceSchema,
        // A draft's text may still be too long.
        scene: storedSceneSchema.extend({
          lettering: storedSceneSchema.shape.lettering.extend({ text: z.string() }),
        }),
      }),
      z.object({
        kind: z.literal('post'),
        id: z.string(),
        photos: z.array(z.object({ mediaKey: z.string(), aspect: z.number() })),
        caption: z.string(),
        taggedUserIds: z.array(z.string()),
        coAuthorId: z.string().nullable(),
      }),
    ]),
    /** Its author has not shared it yet. */
    isDraft: z.boolean(),
    /** Higher for one that was shared later. */
    turn: z.number().optional(),
    /** The server's key for each of its files that is wholly there, by the key that the work holds. */
    uploadedKeys: z.record(z.string(), z.string()),
  }),
);
export type SavedPublication = z.infer<typeof savedPublicationSchema>;

export type Work = SavedPublication['work'];
export type WorkOf<Kind extends Work['kind']> = Extract<Work, { kind: Kind }>;

export interface Publication extends SavedPublication {
  /** Why it has stopped. */
  refusal: Refusal | null;
}

interface PublicationsState {
  /** By the id of the work. */
  publications: Record<string, Publication>;
}

export type PublicationsStore = StoreApi<PublicationsState>;

export function createPublicationsStore(): PublicationsStore {
  return createStore<PublicationsState>(() => ({
    publications: {},
  }));
}
