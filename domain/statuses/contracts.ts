// Server actions for statuses and for who sees them.
import { z } from 'zod';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { mediaKeySchema, variantKeySchema } from '../media/file';
import { statusAudienceSchema } from './audience';
import { sceneSchema } from './scene';

const statusInput = z.strictObject({ statusId: idSchema });

export const statusContracts = {
  /** The device makes the id, so that a repeat is the same status. */
  'statuses.publish': {
    input: statusInput.extend({ audience: statusAudienceSchema, scene: sceneSchema }),
    output: z.null(),
  },
  /** The key of the new video, or null until the encoding that this starts has ended. */
  flattenStatus: {
    input: statusInput.extend({ overlayKey: mediaKeySchema }),
    output: variantKeySchema.nullable(),
  },
  'statuses.delete': { input: statusInput, output: z.null() },
  'statuses.countViewers': { input: statusInput, output: z.int() },
  'statuses.setAudience': {
    input: z.strictObject({ audience: statusAudienceSchema }),
    output: z.null(),
  },
  'statuses.setCloseFriend': {
    input: z.strictObject({ userId: idSchema, isCloseFriend: z.boolean() }),
    output: z.null(),
  },
  'statuses.setMuted': {
    input: z.strictObject({ userId: idSchema, isStatusMuted: z.boolean() }),
    output: z.null(),
  },
} satisfies Contracts;
