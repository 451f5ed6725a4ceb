// Something that another person did and a member should hear of. Each area adds its own kinds.
import { z } from 'zod';
import { openEnum } from '../builds';
import { pieceSchema } from '../engagement/piece';
import { reportReasonSchema } from '../moderation/reason';
import { storedInstant } from '../time';
import { ledgerEntrySchema } from '../wallet/ledger';

const happeningSchema = z.object({
  id: z.string(),
  actorId: z.string(),
  /** As on the ledger entry that it is about. */
  isNameOnly: z.literal(true).optional(),
  createdAt: storedInstant,
});

const postActivityKindSchema = z.enum([
  'coAuthorAccepted',
  'coAuthorDeclined',
  'coAuthorInvite',
  'tag',
]);
export type PostActivityKind = z.infer<typeof postActivityKindSchema>;

const debtEventSchema = z.enum([
  'invited',
  'linked',
  'unlinked',
  'reminder',
  'took',
  'bill',
  'cash',
  'correction',
  'dispute',
  'upheld',
]);
export type DebtEvent = z.infer<typeof debtEventSchema>;

const sulfaEventSchema = z.enum([
  'proposed',
  'cancelled',
  'stopped',
  'roundOpened',
  'yourTurn',
  'reminder',
  'swapAsked',
  'swapped',
]);
export type SulfaEvent = z.infer<typeof sulfaEventSchema>;
const limitActivityKindSchema = z.enum(['limitReached', 'limitsRaised']);

export const activitySchema = z.discriminatedUnion('kind', [
  happeningSchema.extend({
    kind: z.literal('money'),
    entry: ledgerEntrySchema,
    /** What a gift was given on. */
    piece: pieceSchema.optional(),
  }),
  happeningSchema.extend({
    kind: z.enum(['returnAsked', 'returnDeclined', 'reversalAsked', 'reversalDeclined']),
    refId: z.string(),
    amountIqd: z.int(),
  }),
  happeningSchema.extend({
    kind: z.enum(['eidiyaExpired', 'withdrawalExpired']),
    amountIqd: z.int(),
  }),
  happeningSchema.extend({ kind: limitActivityKindSchema }),
  happeningSchema.extend({
    kind: z.enum(['follow', 'followAccepted', 'followRequest', 'unsupported']),
  }),
  // What moderators decided. The actor is the member themselves, so that nobody else is named.
  happeningSchema.extend({
    kind: z.enum(['contentRemoved', 'reportActioned', 'reportDismissed', 'suspended']),
    reason: reportReasonSchema,
  }),
  happeningSchema.extend({ kind: z.enum(['appealGranted', 'appealRefused']) }),
  happeningSchema.extend({ kind: z.literal('like'), piece: pieceSchema }),
  happeningSchema.extend({
    kind: z.enum(['comment', 'mention', 'reply']),
    piece: pieceSchema,
    text: z.string(),
  }),
  happeningSchema.extend({ kind: postActivityKindSchema, postId: z.string() }),
  happeningSchema.extend({
    kind: z.literal('debt'),
    event: debtEventSchema,
    keeperId: z.string(),
    pageId: z.string(),
    amountIqd: z.int(),
  }),
  happeningSchema.extend({
    kind: z.literal('sulfa'),
    event: sulfaEventSchema,
    sulfaId: z.string(),
    amountIqd: z.int(),
  }),
]);
export type Activity = z.infer<typeof activitySchema>;

/** For the app, which shows a row for a newer build's kind too. */
export const anyActivitySchema: z.ZodType<Activity> = z.union([
  activitySchema,
  happeningSchema.extend({ kind: openEnum(z.literal('unsupported'), 'unsupported') }),
]);

/** Fixed, so that unfollowing can take it back. */
export function followActivityIdOf(followerId: string): string {
  return `follow_${followerId}`;
}

export function isNameOnly(activity: Activity): boolean {
  return (activity.kind === 'money' ? activity.entry : activity).isNameOnly === true;
}

export function isAboutMoney(activity: Activity): boolean {
  const isAboutLimits = limitActivityKindSchema.safeParse(activity.kind).success;
  return activity.kind === 'money' || 'amountIqd' in activity || isAboutLimits;
}
