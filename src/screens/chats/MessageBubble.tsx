// One message. Holding it opens the toolbar, and pulling it replies.
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { hasFile, isMoneyCard, isPicture, isSaid, wordsOf } from '@domain/chats/content';
import { ProfileLink } from '@/components/people/ProfileLink';
import { Bubble } from '@/components/ui/Bubble';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { INK, type Tone } from '@/config/palette';
import { useSetReplyingTo } from '@/hooks/chats/useQuote';
import { useIsFromStranger } from '@/hooks/media/useCover';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import type { IconName } from '@/types/icon';
import { MoneyBubble } from '../chatMoney/MoneyBubble';
import { MoneyContent } from '../chatMoney/MoneyContent';
import { AutoDownload } from '../media/AutoDownload';
import { PollBody } from '../polls/PollBody';
import { AlbumBody } from './AlbumBody';
import { BubbleFoot, PictureFoot } from './BubbleFoot';
import { useConversationControls } from './conversationContext';
import { FailureActions } from './FailureActions';
import { MessageContent } from './MessageContent';
import { AuthorName, Quote } from './Quote';
import { ReactionChips } from './ReactionChips';
import { SwipeToReply } from './SwipeToReply';

function Remark({ icon, text, tone }: { icon: IconName; text: string; tone: Tone }): ReactNode {
  return (
    <View style={styles.remark}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="subtitle" tone={tone} style={styles.remarkText}>
        {text}
      </Text>
    </View>
  );
}

function Shape({
  content,
  ...bubble
}: PropsWithChildren<Pick<MessageRow, 'content' | 'isMine'>>): ReactNode {
  return isMoneyCard(content) ? (
    <MoneyBubble kind={content.kind} {...bubble} />
  ) : (
    <Bubble {...bubble} />
  );
}

type Props = PropsWithChildren<MessageRow & { washedId: string | undefined }>;

function Body(row: Props): ReactNode {
  const { chatId, select } = useConversationControls();
  const { id, content, isMine } = row;
  const isFromStranger = useIsFromStranger(chatId, row.senderId);

  if (isMoneyCard(content)) return <MoneyContent card={content} row={row} />;
  if (content.kind === 'poll') return <PollBody poll={content} row={row} />;
  return (
    <>
      {row.album ? (
        <AlbumBody album={row.album} washedId={row.washedId} isFromStranger={isFromStranger} />
      ) : (
        <MessageContent
          chatId={chatId}
          messageId={id}
          content={content}
          isMine={isMine}
          isFromStranger={isFromStranger}
          onLongPress={() => select(id)}
        />
      )}
      {!isMine &&
        !isFromStranger &&
        (row.album ?? [row]).map(
          (one) =>
            hasFile(one.content) && (
              <AutoDownload
                key={one.id}
                content={one.content}
                messageRef={{ conversationId: chatId, messageId: one.id }}
              />
            ),
        )}
    </>
  );
}

function BodyAndFoot({ row, tone }: { row: Props; tone: Tone }): ReactNode {
  if (row.content.kind === 'text') {
    return (
      <View style={styles.line}>
        <View style={styles.words}>
          <Body {...row} />
        </View>
        <BubbleFoot row={row} tone={tone} style={styles.atEnd} />
      </View>
    );
  }
  const isBarePicture = (row.album ?? [row]).every(
    ({ content }) => isPicture(content) && content.text === '',
  );
  return (
    <>
      <Body {...row} />
      {isBarePicture ? <PictureFoot row={row} /> : <BubbleFoot row={row} tone={tone} />}
    </>
  );
}

/** The children lie over it. */
export function MessageBubble(row: Props): ReactNode {
  const { t } = useLocale();
  const { chatId, namesSenders, mayReply, select } = useConversationControls();
  const replyTo = useSetReplyingTo(chatId);
  const { id, content, isMine, state } = row;
  const quiet = isMine ? 'secondary' : 'onBlue';
  const canBeAnswered = mayReply && isSaid(content) && state !== 'queued' && state !== 'failed';
  const isNamed = namesSenders && !isMine && !row.joinsRun;
  const hasHead = isNamed || row.isForwarded || row.replyToId !== undefined;
  const onLongPress = (): void => select(id);

  return (
    <SwipeToReply onReply={canBeAnswered ? () => replyTo(id) : undefined}>
      <Pressable
        testID="message"
        accessible={false}
        onLongPress={onLongPress}
        style={[styles.row, row.washedId !== undefined && styles.washed]}
      >
        <Shape content={content} isMine={isMine}>
          {isNamed && (
            <ProfileLink userId={row.senderId} hitSlop={SPACE.snug} onLongPress={onLongPress}>
              <Text variant="label" tone="onBlue" numberOfLines={1}>
                <AuthorName senderId={row.senderId} />
              </Text>
            </ProfileLink>
          )}
          {row.isForwarded && (
            <Remark icon="arrow-redo" text={t('messages.forwarded')} tone={quiet} />
          )}
          {row.replyToId !== undefined && (
            <Quote messageId={row.replyToId} isOnBlue={!isMine} onLongPress={onLongPress} />
          )}
          {content.kind === 'deleted' && (
            <Remark
              icon="ban"
              text={t(content.byAdmin ? 'messages.deletedByAdmin' : 'messages.deleted')}
              tone={quiet}
            />
          )}
          {content.kind === 'unsupported' && (
            <Remark icon="arrow-up-circle" text={t('refusals.unsupported')} tone={quiet} />
          )}
          {hasHead && isPicture(content) && <View style={styles.abovePicture} />}
          <BodyAndFoot row={row} tone={quiet} />
        </Shape>
        {isSaid(content) &&
          (row.album ?? [row]).map((one, position) => <ReactionChips key={position} {...one} />)}
        {row.failure && (
          <FailureActions messageId={id} failure={row.failure} words={wordsOf(content)} />
        )}
      </Pressable>
      {row.children}
    </SwipeToReply>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACE.listGutter,
    paddingVertical: 1.5,
    userSelect: 'none',
    cursor: 'auto',
  },
  washed: { backgroundColor: INK.accentLine },
  // The time stays beside words that leave room for it, and otherwise wraps beneath them.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.snug },
  words: { maxWidth: '100%' },
  atEnd: { marginStart: 'auto' },
  abovePicture: { height: SPACE.tight },
  remark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  remarkText: { flexShrink: 1 },
});
