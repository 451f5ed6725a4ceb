// A comment on a piece, and the limits on writing one.
import { z } from 'zod';
import { idSchema } from '../ids';
import { refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyParagraphs } from '../text';
import { storedInstant } from '../time';
import { pieceSchema } from './piece';

export const MAX_COMMENT_CHARACTERS = 500;

export const commentSchema = z.object({
  id: z.string(),
  piece: pieceSchema,
  pieceAuthorId: z.string(),
  authorId: z.string(),
  text: z.string(),
  /** The comment that a reply stands under. Replies have no replies of their own. */
  parentId: z.string().optional(),
  likeCount: z.int().default(0),
  replyCount: z.int().default(0),
  createdAt: storedInstant,
});
export type Comment = z.infer<typeof commentSchema>;

export const shownCommentSchema = commentSchema.extend({
  isLiked: z.boolean(),
  isPinned: z.boolean(),
});
export type ShownComment = z.infer<typeof shownCommentSchema>;

export const commentRefSchema = z.strictObject({
  piece: pieceSchema,
  commentId: idSchema,
  parentId: idSchema.nullish(),
});
export type CommentRef = z.infer<typeof commentRefSchema>;

export function refOfComment({ piece, id, parentId }: Comment): CommentRef {
  return { piece, commentId: id, parentId: parentId ?? null };
}

export function withCommentLike(comment: ShownComment, isLiked: boolean): ShownComment {
  return {
    ...comment,
    isLiked,
    likeCount: comment.likeCount + Number(isLiked) - Number(comment.isLiked),
  };
}

export function parseComment(typed: string): Result<string> {
  if (isLongerThan(typed.trim(), 2 * MAX_COMMENT_CHARACTERS)) return refuse('comment-too-long');
  const text = tidyParagraphs(typed).replace(/\n\s*\n/g, '\n');
  if (isBlank(text)) return refuse('comment-empty');
  return isLongerThan(text, MAX_COMMENT_CHARACTERS) ? refuse('comment-too-long') : succeed(text);
}

export function mayDeleteComment(
  { authorId }: Comment,
  pieceOwnerIds: string[],
  userId: string,
): boolean {
  return userId === authorId || pieceOwnerIds.includes(userId);
}
