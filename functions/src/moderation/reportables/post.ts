// A post, as reports and moderators treat it.
import { postSchema } from '@domain/posts/post';
import { succeed } from '@domain/result';
import { readPiece } from '../../engagement/pieces';
import type { Reportable } from '../reportable';
import { removePost } from '../../posts/removePost';

export const reportablePost: Reportable<'post'> = {
  async examine(server, { userId }, { id }) {
    const seen = await readPiece(server, userId, { kind: 'post', id });
    if (!seen.ok) return seen;
    const { authorId, caption, mediaKeys } = postSchema.parse(seen.value.snapshot.data());
    return succeed({ authorId, exhibit: { text: caption, mediaKeys } });
  },
  remove: (server, { id }) => removePost(server, id),
};
