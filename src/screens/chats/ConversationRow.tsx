// One row of a conversation: a message or a notice, with the date or unread divider before it.
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '@domain/time';
import { Glass } from '@/components/ui/Glass';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { useConversationControls } from './conversationContext';
import { MessageBubble } from './MessageBubble';
import { NoticeWords } from './NoticeWords';
import { TickBox } from './TickBox';

interface Props extends MessageRow {
  today: Instant;
  /** The row's message, or the one of its album, that is lit up. */
  washedId: string | undefined;
  /** Undefined unless several are being selected. */
  isTicked: boolean | undefined;
}

function CentredPill({ children }: PropsWithChildren): ReactNode {
  return (
    <Glass style={styles.pill}>
      <Text variant="caption" align="center">
        {children}
      </Text>
    </Glass>
  );
}

export const ConversationRow = memo(function ConversationRow(row: Props): ReactNode {
  const { t, format } = useLocale();
  const { chatId } = useConversationControls();
  const { content, senderId } = row;

  return (
    <View style={row.joinsRun && content.kind !== 'notice' ? styles.inRun : styles.apart}>
      {row.startsDay && <CentredPill>{format.day(row.at, row.today)}</CentredPill>}
      {row.startsUnread && (
        <Text variant="label" align="center" style={styles.unreadDivider}>
          {t('chats.unreadDivider')}
        </Text>
      )}
      {content.kind === 'notice' ? (
        <CentredPill>
          <NoticeWords chatId={chatId} actorId={senderId} notice={content} />
        </CentredPill>
      ) : (
        <MessageBubble {...row}>
          {row.isTicked !== undefined && <TickBox {...row} isTicked={row.isTicked} />}
        </MessageBubble>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  apart: { paddingTop: 7, gap: SPACE.snug },
  inRun: { gap: SPACE.snug },
  pill: {
    alignSelf: 'center',
    maxWidth: '85%',
    paddingHorizontal: SPACE.listGutter,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: CORNER.field,
  },
  unreadDivider: {
    marginHorizontal: SPACE.listGutter,
    marginTop: SPACE.tight,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.small,
    backgroundColor: INK.accentLine,
  },
});
