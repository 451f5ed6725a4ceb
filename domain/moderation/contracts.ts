// Server actions for reports and moderators. The queue is read under the rules.
import { z } from 'zod';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { pageCursorSchema, pageSchemaOf } from '../page';
import { typedInput } from '../validation';
import { caseSchema, sanctionSchema, verdictSchema } from './case';
import { reportReasonSchema } from './reason';
import { memberRecordSchema } from './record';
import { parseAppealWords, parseReportWords, reportTargetSchema } from './report';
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
      words: typedInput(parseReportWords).optional(),
    }),
    output: z.null(),
  },
  'moderation.decide': { input: verdictSchema.extend({ caseId: idSchema }), output: z.null() },
  /** Decided cases, by their author's name or their content's words. With no query, the latest. */
  'moderation.searchCases': {
    input: z.strictObject({ query: z.string().max(200) }),
    output: z.array(caseSchema),
  },
  /** What has been decided against the caller, newest first. */
  'moderation.listSanctions': { input: z.strictObject({}), output: z.array(sanctionSchema) },
  'moderation.appeal': {
    input: z.strictObject({ caseId: idSchema, words: typedInput(parseAppealWords) }),
    output: z.null(),
  },
  'moderation.decideAppeal': {
    input: z.strictObject({ caseId: idSchema, isGranted: z.boolean() }),
    output: z.null(),
  },
  /** Null once the account has been deleted. */
  'moderation.getRecord': { input: memberInput, output: memberRecordSchema.nullable() },
  'moderation.lift': { input: memberInput, output: z.null() },
  'moderation.listSuspended': {
    input: z.strictObject({ after: pageCursorSchema.nullable() }),
    output: pageSchemaOf(suspendedMemberSchema),
  },
} satisfies Contracts;
