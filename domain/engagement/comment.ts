// A comment on a piece, and the limits on writing one.
import { z } from 'zod';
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
  createdAt: storedInstant,
});
export type Comment = z.infer<typeof commentSchema>;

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
