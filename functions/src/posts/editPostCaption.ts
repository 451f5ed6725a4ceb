// Changes a post's caption, for its author.
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { changePost } from './changePost';

export const editPostCaption: Handler<'posts.editCaption'> = {
  rateLimit: perHour(120),
  run: ({ db }, { userId }, { postId, caption }) =>
    changePost(db, postId, async ({ authorId }) => (authorId === userId ? { caption } : null)),
};
