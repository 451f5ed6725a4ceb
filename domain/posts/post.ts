// An album of photos with its caption, the friends tagged in it, and perhaps a second author.
import { clamp } from 'es-toolkit/math';
import { z } from 'zod';
import { engagementSchema } from '../engagement/piece';
import { refuse, succeed, type Result } from '../result';
import { isBlank, isLongerThan, tidyParagraphs } from '../text';
import { storedInstant } from '../time';

export const MAX_POST_PHOTOS = 10;
export const MAX_TAGS = 20;
export const MAX_POST_CAPTION_CHARACTERS = 2000;
const TALLEST_ASPECT = 4 / 5;
const WIDEST_ASPECT = 16 / 9;

export function parsePostCaption(typed: string): Result<string> {
  const caption = isBlank(typed) ? '' : tidyParagraphs(typed);
  return isLongerThan(caption, MAX_POST_CAPTION_CHARACTERS)
    ? refuse('post-caption-too-long')
    : succeed(caption);
}

/** An album takes the shape of its first photo, within what a feed can show. */
export function albumAspectOf({
  width = 1,
  height = 1,
}: {
  width?: number;
  height?: number;
}): number {
  return clamp(width / height || 1, TALLEST_ASPECT, WIDEST_ASPECT);
}

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  coAuthorId: z.string().nullable(),
  coAuthorState: z.enum(['pending', 'accepted', 'declined']).nullable(),
  /** Whose profiles show it: its author, and then a co-author who has accepted. */
  ownerIds: z.array(z.string()),
  taggedUserIds: z.array(z.string()),
  mediaKeys: z.array(z.string()),
  /** Width over height. */
  aspect: z.number(),
  caption: z.string(),
  createdAt: storedInstant,
});
export type Post = z.infer<typeof postSchema>;

export const shownPostSchema = postSchema.extend({ engagement: engagementSchema });
export type ShownPost = z.infer<typeof shownPostSchema>;

/** Until it is accepted, an invitation is between the two of them. */
export function asSeenBy(viewerId: string, post: Post): Post {
  const mayKnow =
    post.coAuthorState === 'accepted' || [post.authorId, post.coAuthorId].includes(viewerId);
  return mayKnow ? post : { ...post, coAuthorId: null, coAuthorState: null };
}

/** The two ways in which a member can be named on someone else's post. */
export const postTieSchema = z.enum(['coAuthor', 'tag']);
export type PostTie = z.infer<typeof postTieSchema>;
