// Server actions that reels and posts share.
import { z } from 'zod';
import { chosenAtSchema } from '../choice';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { pageCursorSchema, pageSchemaOf } from '../page';
import { typedInput } from '../validation';
import { commentSchema, parseComment } from './comment';
import { pieceSchema } from './piece';

const pieceInput = z.strictObject({ piece: pieceSchema });
const commentInput = pieceInput.extend({ commentId: idSchema });

export const engagementContracts = {
  'engagement.setLiked': {
    input: pieceInput.extend({ isLiked: z.boolean(), chosenAt: chosenAtSchema }),
    output: z.null(),
  },
  /** The app draws the id, so a repeat adds nothing. */
  'engagement.addComment': {
    input: commentInput.extend({ text: typedInput(parseComment) }),
    output: commentSchema,
  },
  'engagement.deleteComment': { input: commentInput, output: z.null() },
  'engagement.listComments': {
    input: pieceInput.extend({ after: pageCursorSchema.nullable() }),
    output: pageSchemaOf(commentSchema),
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
