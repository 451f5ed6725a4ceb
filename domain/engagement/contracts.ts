// Server actions that reels and posts share.
import { z } from 'zod';
import { chosenAtSchema } from '../choice';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { pageCursorSchema, pageSchemaOf } from '../page';
import { typedInput } from '../validation';
import { commentRefSchema, commentSchema, parseComment, shownCommentSchema } from './comment';
import { pieceSchema } from './piece';

const pieceInput = z.strictObject({ piece: pieceSchema });

export const engagementContracts = {
  'engagement.setLiked': {
    input: pieceInput.extend({ isLiked: z.boolean(), chosenAt: chosenAtSchema }),
    output: z.null(),
  },
  /** The app draws the id, so a repeat adds nothing. */
  'engagement.addComment': {
    input: commentRefSchema.extend({ text: typedInput(parseComment) }),
    output: commentSchema,
  },
  'engagement.deleteComment': { input: commentRefSchema, output: z.null() },
  'engagement.setCommentLiked': {
    input: commentRefSchema.extend({ isLiked: z.boolean(), chosenAt: chosenAtSchema }),
    output: z.null(),
  },
  'engagement.pinComment': {
    input: pieceInput.extend({ commentId: idSchema.nullable() }),
    output: z.null(),
  },
  'engagement.setSaved': {
    input: pieceInput.extend({ isSaved: z.boolean(), chosenAt: chosenAtSchema }),
    output: z.null(),
  },
  /** With a `parentId`, that comment's replies. */
  'engagement.listComments': {
    input: pieceInput.extend({ parentId: idSchema.nullish(), after: pageCursorSchema.nullable() }),
    output: pageSchemaOf(shownCommentSchema),
  },
  'engagement.setCommentsOff': {
    input: pieceInput.extend({ areCommentsOff: z.boolean() }),
    output: z.null(),
  },
  /** What a card in a chat shows. */
  'engagement.preview': {
    input: pieceInput,
    output: z.object({ authorId: z.string(), caption: z.string(), coverKey: z.string() }),
  },
} satisfies Contracts;
