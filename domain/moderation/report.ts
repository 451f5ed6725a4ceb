// What can be reported, and why.
import { z } from 'zod';
import { chatIdSchema } from '../chats/conversation';
import { pieceSchema } from '../engagement/piece';
import { groupIdSchema } from '../groups/group';
import { idSchema } from '../ids';

export const REPORT_REASONS = ['spam', 'abuse', 'nudity', 'fraud', 'other'] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportTargetSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('user'), id: idSchema }),
  z.strictObject({ type: z.literal('message'), id: idSchema, conversationId: chatIdSchema }),
  z.strictObject({ type: z.literal('group'), id: groupIdSchema }),
  z.strictObject({ type: z.literal('comment'), id: idSchema, piece: pieceSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type TargetType = ReportTarget['type'];
export type TargetOf<Type extends TargetType> = ReportTarget & { type: Type };
