// Server actions for reports and moderators. The queue is read under the rules.
import { z } from 'zod';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { pageCursorSchema, pageSchemaOf } from '../page';
import { typedInput } from '../validation';
import { verdictSchema } from './case';
import { reportReasonSchema } from './reason';
import { memberRecordSchema } from './record';
import { parseReportWords, reportTargetSchema } from './report';
import { suspensionSchema } from './suspension';

const memberInput = z.strictObject({ userId: idSchema });

const suspendedMemberSchema = suspensionSchema.extend({ userId: z.string() });
export type SuspendedMember = z.infer<typeof suspendedMemberSchema>;

export const moderationContracts = {
  'moderation.report': {
    input: z.strictObject({
      target: reportTargetSchema,
      reason: reportReasonSchema,
      alsoBlock: z.boolean(),
      /** For a payment, which cannot be judged from its entry alone. */
      words: typedInput(parseReportWords).optional(),
    }),
    output: z.null(),
  },
  'moderation.decide': { input: verdictSchema.extend({ caseId: idSchema }), output: z.null() },
  /** Null once the account has been deleted. */
  'moderation.getRecord': { input: memberInput, output: memberRecordSchema.nullable() },
  'moderation.lift': { input: memberInput, output: z.null() },
  'moderation.listSuspended': {
    input: z.strictObject({ after: pageCursorSchema.nullable() }),
    output: pageSchemaOf(suspendedMemberSchema),
  },
} satisfies Contracts;
