// Server actions for files. The bytes themselves go straight to the operator's storage.
import { z } from 'zod';
import { chatIdSchema } from '../chats/conversation';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import {
  CHUNK_BYTES,
  CHUNK_SIZES,
  mediaKeySchema,
  mediaKindSchema,
  storedFileSchema,
  variantKeySchema,
} from './file';

export const MAX_KEYS_AT_ONCE = 30;

const keyInput = z.strictObject({ key: mediaKeySchema });
const chunkBytes = z.int().pipe(z.literal(CHUNK_SIZES)).default(CHUNK_BYTES);
const chunksSchema = z.array(z.object({ start: z.int(), length: z.int(), url: z.string() }));

/** What an upload still lacks. With small chunks, `missing` lists only the first of them. */
export const uploadPlanSchema = z.object({
  key: z.string(),
  missing: chunksSchema,
  missingBytes: z.int(),
});
export type UploadPlan = z.infer<typeof uploadPlanSchema>;

export const mediaContracts = {
  'media.startUpload': {
    input: z.strictObject({ kind: mediaKindSchema, sizeBytes: z.int().nonnegative(), chunkBytes }),
    output: uploadPlanSchema,
  },
  'media.resumeUpload': { input: keyInput.extend({ chunkBytes }), output: uploadPlanSchema },
  /** Null when the file needs an encoding, which this starts. Ask again once that has ended. */
  finishUpload: { input: keyInput, output: storedFileSchema.nullable() },
  /** Returns the key for the message to hold: that of a copy, when the file is forwarded. */
  'media.attach': {
    input: keyInput.extend({
      conversationId: chatIdSchema,
      messageId: idSchema,
    }),
    output: mediaKeySchema,
  },
  'media.discard': { input: keyInput, output: z.null() },
  /** Leaves out each key that the caller may not see. */
  'media.getDownloadUrls': {
    input: z.strictObject({ keys: z.array(variantKeySchema).max(MAX_KEYS_AT_ONCE) }),
    output: z.record(z.string(), z.string()),
  },
} satisfies Contracts;
