// A piece's comments, newest first, above the field for a new one.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBlank } from '@domain/text';
import { SPACE } from '@/config/metrics';
import { useComments } from '@/hooks/engagement/useComments';
import { useLocale } from '@/i18n/locale';
import type { ListedPiece } from '@/services/engagementService';
import { PagesFooter } from '../PagesFooter';
import { EmptyState } from '../ui/EmptyState';
import { ErrorLine } from '../ui/ErrorLine';
import { IconButton } from '../ui/IconButton';
import { NoteInput } from '../ui/NoteInput';
import { Sheet } from '../ui/Sheet';
import { useScreenfulFirst } from '../ui/useScreenfulFirst';
import { CommentRow } from './CommentRow';

export function CommentsSheet({
  onClose,
  ...listed
}: ListedPiece & { onClose(): void }): ReactNode {
  const { t } = useLocale();
  const { pages, draft, write, send, remove } = useComments(listed);
  const comments = useScreenfulFirst(pages.items);

  const composer = (
    <>
      <ErrorLine>{send.error}</ErrorLine>
      <View style={styles.composer}>
        <NoteInput
          label={t('engagement.addComment')}
          value={draft}
          onChangeText={write}
          isInvalid={send.refusal !== null}
        />
        <IconButton
          look="blue"
          icon="send"
          size={42}
          label={t('chats.send')}
          disabled={isBlank(draft) || send.isBusy}
          onPress={() => send.run()}
        />
      </View>
    </>
  );

  return (
    <Sheet title={t('engagement.comments')} footer={composer} onClose={onClose}>
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} remove={remove} />
      ))}
      {pages.items?.length === 0 && !pages.more && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('engagement.noComments')}
          help={t('engagement.noCommentsHelp')}
        />
      )}
      <PagesFooter {...pages} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.snug },
});
