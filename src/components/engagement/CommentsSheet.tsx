// A piece's comments, newest first, above the field for a new one.
import type { ReactNode } from 'react';
import type { Piece } from '@domain/engagement/piece';
import { useAnsweredId, useComments } from '@/hooks/engagement/useComments';
import { usePieceOwnerIds } from '@/hooks/engagement/useEngagement';
import { useLocale } from '@/i18n/locale';
import { PagesFooter } from '../PagesFooter';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { useScreenfulFirst } from '../ui/useScreenfulFirst';
import { CommentComposer } from './CommentComposer';
import { CommentThread } from './CommentThread';
import { UnsentComment } from './UnsentComment';

interface Props {
  piece: Piece;
  areOff?: boolean;
  onClose(): void;
}

export function CommentsSheet({ piece, areOff, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const { pages, unsent } = useComments(piece, null);
  const answeredId = useAnsweredId(piece);
  const ownerIds = usePieceOwnerIds(piece);
  const comments = useScreenfulFirst(pages.items);

  const composer = areOff ? (
    <Notice icon="lock-closed-outline" text={t('refusals.comments-off')} />
  ) : (
    <CommentComposer
      piece={piece}
      authorIds={[...ownerIds, ...comments.map(({ authorId }) => authorId)]}
    />
  );

  return (
    <Sheet title={t('engagement.comments')} footer={composer} onClose={onClose}>
      {unsent.map(({ commentId, text }) => (
        <UnsentComment key={commentId} text={text} />
      ))}
      {comments.map((comment) => (
        <CommentThread key={comment.id} comment={comment} isAnswered={comment.id === answeredId} />
      ))}
      {pages.items?.length === 0 && unsent.length === 0 && !pages.more && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('engagement.noComments')}
          help={areOff ? '' : t('engagement.noCommentsHelp')}
        />
      )}
      <PagesFooter {...pages} />
    </Sheet>
  );
}
