// One comment, with the ways to like, answer, pin, report or delete it.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mayDeleteComment, refOfComment, type ShownComment } from '@domain/engagement/comment';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { useCommentLike, useReplyToComment } from '@/hooks/engagement/useComments';
import { usePieceOwnerIds } from '@/hooks/engagement/useEngagement';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useRequest } from '@/hooks/useRequest';
import { useLocale } from '@/i18n/locale';
import { ActionDialog } from '../ActionDialog';
import { PersonAvatar } from '../people/PersonAvatar';
import { PersonName } from '../people/PersonName';
import { ProfileLink } from '../people/ProfileLink';
import { ReportSheet } from '../ReportSheet';
import { Button } from '../ui/Button';
import { ErrorLine } from '../ui/ErrorLine';
import { Glass } from '../ui/Glass';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CountButton } from './CountButton';
import { TaggedText } from './TaggedText';

export function CommentRow({ comment }: { comment: ShownComment }): ReactNode {
  const { id, piece, parentId, authorId, text, isPinned, createdAt } = comment;
  const { isLiked, likeCount, toggle } = useCommentLike(comment);
  const reply = useReplyToComment(comment);
  const pinning = useAction(useRequest('engagement.pinComment'));
  const { t, format } = useLocale();
  const { userId } = useMe();
  const author = usePerson(authorId);
  const pieceOwnerIds = usePieceOwnerIds(piece);
  const today = useToday();
  const removal = useAction(useRequest('engagement.deleteComment'));
  const [open, setOpen] = useState<'delete' | 'report' | null>(null);
  const close = (): void => setOpen(null);

  return (
    <Glass testID="comment" style={styles.row}>
      <View style={styles.head}>
        <ProfileLink userId={authorId} style={styles.author}>
          <PersonAvatar userId={authorId} profile={author} size={30} />
          <PersonName person={author} />
          <Text variant="caption" tone="secondary">
            {format.brief(createdAt, today)}
          </Text>
        </ProfileLink>
        {authorId !== userId && (
          <IconButton
            icon="flag-outline"
            size={18}
            label={t('engagement.reportComment')}
            onPress={() => setOpen('report')}
          />
        )}
        {mayDeleteComment(comment, pieceOwnerIds, userId) && (
          <IconButton
            icon="trash-outline"
            size={18}
            label={t('engagement.deleteComment')}
            onPress={() => setOpen('delete')}
          />
        )}
      </View>
      <TaggedText kind={piece.kind} text={text} style={styles.text} />
      <View style={styles.foot}>
        <CountButton
          layout="row"
          icon={isLiked ? 'heart' : 'heart-outline'}
          tone={isLiked ? 'danger' : 'secondary'}
          label={t(isLiked ? 'engagement.unlikeComment' : 'engagement.likeComment')}
          count={likeCount}
          onPress={toggle}
        />
        <Button look="link" label={t('engagement.reply')} onPress={reply} />
        {!parentId && pieceOwnerIds.includes(userId) && (
          <Button
            look="link"
            label={t(isPinned ? 'engagement.unpin' : 'engagement.pin')}
            isBusy={pinning.isBusy}
            onPress={() => pinning.run({ piece, commentId: isPinned ? null : id })}
          />
        )}
        {isPinned && <Icon name="pin" size={16} tone="secondary" label={t('engagement.pinned')} />}
      </View>
      <ErrorLine>{pinning.error}</ErrorLine>

      {open === 'report' && (
        <ReportSheet
          target={{ type: 'comment', id, piece, ...(parentId && { parentId }) }}
          authorId={authorId}
          onClose={close}
        />
      )}
      {open === 'delete' && (
        <ActionDialog
          title={t('engagement.deleteCommentTitle')}
          help={t('engagement.deleteCommentHelp')}
          confirmLabel={t('common.delete')}
          action={removal}
          onConfirm={() => removal.run(refOfComment(comment))}
          onClose={close}
        />
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: SPACE.besideAvatar },
  foot: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  head: { flexDirection: 'row', alignItems: 'center' },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    minHeight: MIN_TARGET,
  },
  text: { paddingEnd: SPACE.besideAvatar },
});
