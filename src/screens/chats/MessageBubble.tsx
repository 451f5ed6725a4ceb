// One message. Holding it opens the toolbar, and pulling it replies.
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { isMoneyCard, isSaid, wordsOf } from '@domain/chats/content';
import { ProfileLink } from '@/components/people/ProfileLink';
import { Bubble } from '@/components/ui/Bubble';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { INK, type Tone } from '@/config/palette';
import { useSetReplyingTo } from '@/hooks/chats/useQuote';
import { useIsFromStranger } from '@/hooks/media/useCover';
import { describeTimer } from '@/i18n/describeTimer';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import type { IconName } from '@/types/icon';
import { MoneyBubble } from '../chatMoney/MoneyBubble';
import { MoneyContent } from '../chatMoney/MoneyContent';
import { useConversationControls } from './conversationContext';
import { FailureActions } from './FailureActions';
import { MessageContent } from './MessageContent';
import { AuthorName, Quote } from './Quote';
import { ReactionChips } from './ReactionChips';
import { StateIcon } from './StateIcon';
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

export function MessageBubble(row: MessageRow & { isWashed: boolean }): ReactNode {
  const { t, format } = useLocale();
  const { chatId, namesSenders, mayReply, select } = useConversationControls();
  const replyTo = useSetReplyingTo(chatId);
  const { id, content, isMine, state, timerSeconds } = row;
  const isFromStranger = useIsFromStranger(chatId, row.senderId);
  const quiet = isMine ? 'secondary' : 'onBlue';
  const canBeAnswered = mayReply && isSaid(content) && state !== 'queued' && state !== 'failed';
  const onLongPress = (): void => select(id);

  return (
    <SwipeToReply onReply={canBeAnswered ? () => replyTo(id) : undefined}>
      <Pressable
        testID="message"
        accessible={false}
        onLongPress={onLongPress}
        style={[styles.row, row.isWashed && styles.washed]}
      >
        <Shape content={content} isMine={isMine}>
          {namesSenders && !isMine && !row.joinsRun && (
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
            <Remark icon="ban" text={t('messages.deleted')} tone={quiet} />
          )}
          {content.kind === 'unsupported' && (
            <Remark icon="arrow-up-circle" text={t('refusals.unsupported')} tone={quiet} />
          )}
          {isMoneyCard(content) ? (
            <MoneyContent card={content} row={row} />
          ) : (
            <MessageContent
              chatId={chatId}
              messageId={id}
              content={content}
              isMine={isMine}
              isFromStranger={isFromStranger}
              onLongPress={onLongPress}
            />
          )}
          <View style={styles.foot}>
            {timerSeconds && (
              <Icon
                name="timer-outline"
                size={13}
                tone={quiet}
                label={t('messages.disappears', { timer: describeTimer(timerSeconds, t) })}
              />
            )}
            <Text variant="caption" tone={quiet}>
              {format.time(row.at)}
            </Text>
            {state && <StateIcon state={state} />}
          </View>
        </Shape>
        {isSaid(content) && <ReactionChips {...row} />}
        {row.failure && (
          <FailureActions messageId={id} failure={row.failure} words={wordsOf(content)} />
        )}
      </Pressable>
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
  remark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  remarkText: { flexShrink: 1 },
  foot: { flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'center', gap: SPACE.tight },
});
