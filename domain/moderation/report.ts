// What can be reported.
import { z } from 'zod';
import { chatIdSchema } from '../chats/conversation';
import { pieceSchema } from '../engagement/piece';
import { groupIdSchema } from '../groups/group';
import { idSchema } from '../ids';
import { refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyParagraphs } from '../text';

const MAX_REPORT_CHARACTERS = 1000;

export const reportTargetSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('user'), id: idSchema }),
  z.strictObject({ type: z.literal('message'), id: idSchema, conversationId: chatIdSchema }),
  z.strictObject({ type: z.literal('group'), id: groupIdSchema }),
  z.strictObject({ type: z.literal('reel'), id: idSchema }),
  z.strictObject({ type: z.literal('post'), id: idSchema }),
  z.strictObject({ type: z.literal('status'), id: idSchema }),
  z.strictObject({ type: z.literal('payment'), id: idSchema }),
  z.strictObject({
    type: z.literal('comment'),
    id: idSchema,
    piece: pieceSchema,
    parentId: idSchema.optional(),
  }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type TargetType = ReportTarget['type'];
export type TargetOf<Type extends TargetType> = ReportTarget & { type: Type };

/** The reporter's own account of what happened. */
export function parseReportWords(typed: string): Result<string> {
  const words = tidyParagraphs(typed);
  return isLongerThan(words, MAX_REPORT_CHARACTERS) ? refuse('report-too-long') : succeed(words);
}

export function parseAppealWords(typed: string): Result<string> {
  const words = parseReportWords(typed);
  return words.ok && isBlank(words.value) ? refuse('appeal-empty') : words;
}

/** The ledger is never changed. */
export function isRemovable({ type }: ReportTarget): boolean {
  return type !== 'payment';
}
