// A piece's comments, newest first, above the field for a new one.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '@domain/engagement/piece';
import { isBlank } from '@domain/text';
import { SPACE } from '@/config/metrics';
import { useComments } from '@/hooks/engagement/useComments';
import { useLocale } from '@/i18n/locale';
import { PagesFooter } from '../PagesFooter';
import { EmptyState } from '../ui/EmptyState';
import { ErrorLine } from '../ui/ErrorLine';
import { IconButton } from '../ui/IconButton';
import { NoteInput } from '../ui/NoteInput';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { useScreenfulFirst } from '../ui/useScreenfulFirst';
import { CommentRow, UnsentComment } from './CommentRow';

interface Props {
  piece: Piece;
  areOff?: boolean;
  onClose(): void;
}

export function CommentsSheet({ piece, areOff, onClose }: Props): ReactNode {
  const { t, explain } = useLocale();
  const { pages, unsent, draft, write, send } = useComments(piece);
  const comments = useScreenfulFirst(pages.items);

  const composer = areOff ? (
    <Notice icon="lock-closed-outline" text={t('refusals.comments-off')} />
  ) : (
    <>
      <ErrorLine>{draft.refusal && explain(draft.refusal)}</ErrorLine>
      <View style={styles.composer}>
        <NoteInput
          label={t('engagement.addComment')}
          value={draft.text}
          onChangeText={write}
          isInvalid={draft.refusal !== null}
        />
        <IconButton
          look="blue"
          icon="send"
          size={42}
          label={t('chats.send')}
          disabled={isBlank(draft.text)}
          onPress={send}
        />
      </View>
    </>
  );

  return (
    <Sheet title={t('engagement.comments')} footer={composer} onClose={onClose}>
      {unsent.map(({ commentId, text }) => (
        <UnsentComment key={commentId} text={text} />
      ))}
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} />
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

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.snug },
});
