// A page of a piece's comments, newest first, without those across a block.
import { commentSchema } from '@domain/engagement/comment';
import { collections, paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { blockedAmong } from '../people/blocks';
import { decodeItem } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { readPiece } from './pieces';

const PAGE_SIZE = 20;

export const listComments: Handler<'engagement.listComments'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  async run(server, { userId }, { piece, after }) {
    const { db } = server;
    const all = db.collection(collections.comments(piece));
    const [seen, { items, next }] = await Promise.all([
      readPiece(server, userId, piece),
      newestPage([all], { after, size: PAGE_SIZE, pathOf: (id) => paths.comment(piece, id) }),
    ]);
    if (!seen.ok) return seen;

    const comments = items.flatMap((comment) => decodeItem(comment, commentSchema) ?? []);
    const blockedIds = await blockedAmong(
      db,
      userId,
      comments.map(({ authorId }) => authorId),
    );
    return succeed({ items: comments.filter(({ authorId }) => !blockedIds.has(authorId)), next });
  },
};
