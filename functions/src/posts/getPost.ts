// One post, for someone who may see it.
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { showPosts } from './showPosts';

export const getPost: Handler<'posts.get'> = {
  rateLimit: perHour(3000),
  allowsSuspended: true,
  async run(server, { userId }, { postId }) {
    const stored = await readAll(server.db, paths.post(postId));
    const [post] = await showPosts(
      server,
      userId,
      stored.filter(({ exists }) => exists),
    );
    return post ? succeed(post) : refuse('piece-gone');
  },
};
