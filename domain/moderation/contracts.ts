// Server actions for reports.
import { z } from 'zod';
import type { Contracts } from '../contract';
import { REPORT_REASONS, reportTargetSchema } from './report';

export const moderationContracts = {
  'moderation.report': {
    input: z.strictObject({
      target: reportTargetSchema,
      reason: z.enum(REPORT_REASONS),
      alsoBlock: z.boolean(),
    }),
    output: z.null(),
  },
} satisfies Contracts;
