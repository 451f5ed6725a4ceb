// One comment, with the ways to delete or report it.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mayDeleteComment, type Comment } from '@domain/engagement/comment';
import type { Result } from '@domain/result';
import { MIN_TARGET, SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';
import { ActionDialog } from '../ActionDialog';
import { PersonAvatar } from '../people/PersonAvatar';
import { PersonName } from '../people/PersonName';
import { ProfileLink } from '../people/ProfileLink';
import { ReportSheet } from '../ReportSheet';
import { Glass } from '../ui/Glass';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { WrittenText } from '../ui/WrittenText';

interface Props {
  comment: Comment;
  remove(commentId: string): Promise<Result>;
}

export function CommentRow({ comment, remove }: Props): ReactNode {
  const { id, piece, authorId, text, createdAt } = comment;
  const { t, format } = useLocale();
  const { userId } = useMe();
  const author = usePerson(authorId);
  const today = useToday();
  const removal = useAction(remove);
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
        {mayDeleteComment(comment, userId) && (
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
          onConfirm={() => removal.run(id)}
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
