// A piece is a reel or a post: what members like, comment on, share and give gifts to.
import { z } from 'zod';
import { idSchema } from '../ids';

export const PIECE_KINDS = ['reel', 'post'] as const;

export const pieceSchema = z.strictObject({ kind: z.enum(PIECE_KINDS), id: idSchema });
export type Piece = z.infer<typeof pieceSchema>;

const IN_A_LINK = /\bjoin\/?\?(reel|post)=([A-Za-z0-9-]+)/;

/** Null when it is some other link. */
export function pieceIn(link: string): Piece | null {
  const [, kind, id] = IN_A_LINK.exec(link) ?? [];
  return pieceSchema.safeParse({ kind, id }).data ?? null;
}

const total = z.int().default(0);

export const pieceTotalsSchema = z.object({
  likeCount: total,
  commentCount: total,
  viewCount: total,
  giftCount: total,
  giftTotalIqd: total,
});
export type PieceTotals = z.infer<typeof pieceTotalsSchema>;

export const NO_TOTALS: PieceTotals = pieceTotalsSchema.parse({});

/** How a piece stands for one viewer. Its gifts read as zero to all but its author. */
export const engagementSchema = z.object({
  totals: pieceTotalsSchema,
  isLiked: z.boolean(),
  isSaved: z.boolean().optional(),
  areCommentsOff: z.boolean().optional(),
  /** So that the app can tell which of two copies is the later. */
  readAt: z.number(),
});
export type Engagement = z.infer<typeof engagementSchema>;

export function withLike(engagement: Engagement, isLiked: boolean): Engagement {
  const { totals } = engagement;
  const likeCount = Math.max(0, totals.likeCount + Number(isLiked) - Number(engagement.isLiked));
  return { ...engagement, isLiked, totals: { ...totals, likeCount } };
}

export function withMoreComments(engagement: Engagement, added: number): Engagement {
  const { totals } = engagement;
  return {
    ...engagement,
    totals: { ...totals, commentCount: Math.max(0, totals.commentCount + added) },
  };
}
