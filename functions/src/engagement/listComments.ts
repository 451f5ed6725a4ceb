// A page of a piece's comments or of one comment's replies: the pinned one, then newest first,
// without those across a block.
import { commentSchema } from '@domain/engagement/comment';
import { collections, paths } from '@domain/paths';
import { succeed } from '@domain/result';
import { blockedAmong } from '../people/blocks';
import { decodeItem, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { newestPage } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { readPiece } from './pieces';

const PAGE_SIZE = 20;

export const listComments: Handler<'engagement.listComments'> = {
  rateLimit: perHour(1200),
  allowsSuspended: true,
  async run(server, { userId }, { piece, parentId, after }) {
    const { db } = server;
    const all = db.collection(collections.comments(piece, parentId));
    const pathOf = (id: string): string => paths.comment(piece, id, parentId);
    const [seen, { items, next }] = await Promise.all([
      readPiece(server, userId, piece),
      newestPage([all], { after, size: PAGE_SIZE, pathOf }),
    ]);
    if (!seen.ok) return seen;

    const pinnedId: string | null = parentId ? null : seen.value.snapshot.get('pinnedCommentId');
    const pinned = pinnedId && !after ? await readAll(db, pathOf(pinnedId)) : [];
    const comments = [...pinned, ...items.filter(({ id }) => id !== pinnedId)].flatMap(
      (comment) => decodeItem(comment, commentSchema) ?? [],
    );
    const [blockedIds, likes] = await Promise.all([
      blockedAmong(
        db,
        userId,
        comments.map(({ authorId }) => authorId),
      ),
      readAll(
        db,
        ...comments
          .filter(({ likeCount }) => likeCount > 0)
          .map(({ id }) => paths.commentLike(pathOf(id), userId)),
      ),
    ]);
    const likedPaths = likes.map((like): unknown => like.get('commentPath'));
    const shown = comments
      .filter(({ authorId }) => !blockedIds.has(authorId))
      .map((one) => ({
        ...one,
        isLiked: likedPaths.includes(pathOf(one.id)),
        isPinned: one.id === pinnedId,
      }));
    return succeed({ items: shown, next });
  },
};
