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
  z.strictObject({ kind: z.literal('saved') }),
  z.strictObject({ kind: z.literal('hashtag'), hashtag: z.string().max(600) }),
  z.strictObject({ kind: z.enum(['posts', 'tagged']), userId: idSchema }),
]);
export type PostList = z.infer<typeof postListSchema>;

const named = {
  taggedUserIds: z
    .array(idSchema)
    .max(MAX_TAGS, 'too-many-tags')
    .transform((ids) => uniq(ids)),
  coAuthorId: idSchema.nullable(),
};

export const postContracts = {
  /** What `posts.publish` would say of these people, before any photo is uploaded. */
  'posts.checkNamed': { input: z.strictObject(named), output: z.null() },
  /** For a post with no co-author, or whose co-author declined or left. */
  'posts.invite': { input: postInput.extend({ coAuthorId: idSchema }), output: z.null() },
  /** The device makes the id, so that a repeat is the same post. */
  'posts.publish': {
    input: captioned.extend({
      mediaKeys: z
        .array(mediaKeySchema)
        .min(1, 'post-photo-count')
        .max(MAX_POST_PHOTOS, 'post-photo-count')
        .transform((keys) => uniq(keys)),
      ...named,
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
