// Deletes the caller's own post.
import { paths } from '@domain/paths';
import { DONE, refuse } from '@domain/result';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { removePost } from './removePost';

export const deletePost: Handler<'posts.delete'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  async run(server, { userId }, { postId }) {
    const [post] = await readAll(server.db, paths.post(postId));
    if (post.exists && post.get('authorId') !== userId) return refuse('not-allowed');
    await removePost(server, postId);
    return DONE;
  },
};
