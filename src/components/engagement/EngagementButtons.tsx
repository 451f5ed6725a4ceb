// Like, comments, share to chat and gift, for a reel or a post.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import { useMe } from '@/hooks/account/useMe';
import {
  useEngagement,
  usePieceOwnerIds,
  type ListedPiece,
} from '@/hooks/engagement/useEngagement';
import { useLiveAccess } from '@/hooks/people/useLiveAccess';
import { useLocale } from '@/i18n/locale';
import { SendToChatsSheet } from '../chats/SendToChatsSheet';
import { GiftSheet } from '../wallet/GiftSheet';
import { CommentsSheet } from './CommentsSheet';
import { CountButton, type ButtonsLayout } from './CountButton';

interface Props extends ListedPiece {
  authorId: string;
  layout: ButtonsLayout;
}

export function EngagementButtons({ piece, engagement, authorId, layout }: Props): ReactNode {
  const { t } = useLocale();
  const { userId } = useMe();
  const { totals, isLiked, setLiked } = useEngagement(piece, engagement);
  const [open, setOpen] = useState<'comments' | 'gift' | 'share' | null>(null);
  useLiveAccess(...usePieceOwnerIds(piece));
  const close = (): void => setOpen(null);

  return (
    <View style={styles[layout]}>
      <CountButton
        layout={layout}
        icon={isLiked ? 'heart' : 'heart-outline'}
        tone={isLiked ? 'danger' : 'text'}
        label={t(isLiked ? 'engagement.unlike' : 'engagement.like')}
        count={totals.likeCount}
        onPress={() => setLiked(!isLiked)}
      />
      <CountButton
        layout={layout}
        icon="chatbubble-outline"
        label={t('engagement.comments')}
        count={totals.commentCount}
        onPress={() => setOpen('comments')}
      />
      <CountButton
        layout={layout}
        icon="paper-plane-outline"
        label={t('engagement.share')}
        onPress={() => setOpen('share')}
      />
      {authorId !== userId && (
        <CountButton
          layout={layout}
          icon="gift-outline"
          label={t('gifts.send')}
          onPress={() => setOpen('gift')}
        />
      )}

      {open === 'comments' && (
        <CommentsSheet piece={piece} areOff={engagement.areCommentsOff} onClose={close} />
      )}
      {open === 'share' && (
        <SendToChatsSheet content={{ kind: 'card', subject: piece, text: '' }} onClose={close} />
      )}
      {open === 'gift' && (
        <GiftSheet recipientId={authorId} target={{ ...piece, authorId }} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACE.snug },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
