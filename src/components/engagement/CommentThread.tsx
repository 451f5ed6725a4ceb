// A comment, and its replies once they are asked for or the member answers it.
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownComment } from '@domain/engagement/comment';
import { SPACE } from '@/config/metrics';
import { useComments } from '@/hooks/engagement/useComments';
import { useLocale } from '@/i18n/locale';
import { PagesFooter } from '../PagesFooter';
import { Button } from '../ui/Button';
import { CommentRow } from './CommentRow';
import { UnsentComment } from './UnsentComment';

export const CommentThread = memo(function CommentThread({
  comment,
  isAnswered,
}: {
  comment: ShownComment;
  isAnswered: boolean;
}): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const { pages, unsent } = useComments(comment.piece, comment.id, isOpen);
  if (!isOpen && (isAnswered || unsent.length > 0)) setOpen(true);
  const hasReplies = comment.replyCount > 0;

  return (
    <>
      <CommentRow comment={comment} />
      {hasReplies && !isOpen && (
        <Button
          look="link"
          label={t('engagement.showReplies', { number: comment.replyCount })}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (hasReplies || unsent.length > 0) && (
        // Oldest first, as a conversation reads, so more of them load at the top.
        <View style={styles.replies}>
          {hasReplies && <PagesFooter {...pages} />}
          {[...(pages.items ?? [])].reverse().map((reply) => (
            <CommentRow key={reply.id} comment={reply} />
          ))}
          {[...unsent].reverse().map(({ commentId, text }) => (
            <UnsentComment key={commentId} text={text} />
          ))}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  replies: { gap: SPACE.snug, marginStart: SPACE.insideCard },
});
