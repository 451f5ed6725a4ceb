// One comment, with the ways to delete or report it.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mayDeleteComment, type Comment } from '@domain/engagement/comment';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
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
import { Glass } from '../ui/Glass';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { WrittenText } from '../ui/WrittenText';

export function UnsentComment({ text }: { text: string }): ReactNode {
  const { t } = useLocale();
  const { userId } = useMe();
  const me = usePerson(userId);
  return (
    <Glass testID="unsent-comment" style={styles.row}>
      <View style={styles.head}>
        <View style={styles.author}>
          <PersonAvatar userId={userId} profile={me} size={30} />
          <PersonName person={me} />
          <Icon name="time-outline" size={14} tone="secondary" label={t('chats.states.queued')} />
        </View>
      </View>
      <WrittenText text={text} style={styles.text} />
    </Glass>
  );
}

export function CommentRow({ comment }: { comment: Comment }): ReactNode {
  const { id, piece, authorId, text, createdAt } = comment;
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
      <WrittenText text={text} style={styles.text} />

      {open === 'report' && (
        <ReportSheet target={{ type: 'comment', id, piece }} authorId={authorId} onClose={close} />
      )}
      {open === 'delete' && (
        <ActionDialog
          title={t('engagement.deleteCommentTitle')}
          help={t('engagement.deleteCommentHelp')}
          confirmLabel={t('common.delete')}
          action={removal}
          onConfirm={() => removal.run({ piece, commentId: id })}
          onClose={close}
        />
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: SPACE.besideAvatar, paddingBottom: SPACE.snug },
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
