// Server actions for posts.
import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import type { Contracts } from '../contract';
import { idSchema } from '../ids';
import { mediaKeySchema } from '../media/file';
import { pageCursorSchema, pageSchemaOf } from '../page';
import { typedInput } from '../validation';
import {
  MAX_POST_PHOTOS,
  MAX_TAGS,
  parsePostCaption,
  postTieSchema,
  shownPostSchema,
} from './post';

const postInput = z.strictObject({ postId: idSchema });
const captioned = postInput.extend({ caption: typedInput(parsePostCaption) });

export const postListSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('feed') }),
  z.strictObject({ kind: z.enum(['posts', 'tagged']), userId: idSchema }),
]);
export type PostList = z.infer<typeof postListSchema>;

export const postContracts = {
  /** The device makes the id, so that a repeat is the same post. */
  'posts.publish': {
    input: captioned.extend({
      mediaKeys: z
        .array(mediaKeySchema)
        .min(1, 'post-photo-count')
        .max(MAX_POST_PHOTOS, 'post-photo-count')
        .transform((keys) => uniq(keys)),
      taggedUserIds: z
        .array(idSchema)
        .max(MAX_TAGS, 'too-many-tags')
        .transform((ids) => uniq(ids)),
      coAuthorId: idSchema.nullable(),
    }),
    output: z.null(),
  },
  'posts.get': { input: postInput, output: shownPostSchema },
  'posts.list': {
    input: z.strictObject({ list: postListSchema, after: pageCursorSchema.nullable() }),
    output: pageSchemaOf(shownPostSchema),
  },
  'posts.editCaption': { input: captioned, output: z.null() },
  'posts.delete': { input: postInput, output: z.null() },
  'posts.accept': { input: postInput, output: z.null() },
  /** Declines an invitation, leaves a post after accepting, or removes one's own tag. */
  'posts.untie': { input: postInput.extend({ tie: postTieSchema }), output: z.null() },
} satisfies Contracts;
