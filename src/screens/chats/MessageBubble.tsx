// One message, with the date pill or unread divider that comes before it.
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '@domain/time';
import { Bubble } from '@/components/ui/Bubble';
import { Glass } from '@/components/ui/Glass';
import { Text } from '@/components/ui/Text';
import { CORNER, SPACE } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import type { MessageRow } from '@/services/chats/messageRows';
import { FailureActions } from './FailureActions';
import { MessageContent } from './MessageContent';
import { StateIcon } from './StateIcon';

interface Props extends MessageRow {
  today: Instant;
}

export const MessageBubble = memo(function MessageBubble(row: Props): ReactNode {
  const { t, format } = useLocale();
  const isMine = row.state !== null;

  return (
    <View style={row.joinsRun ? styles.inRun : styles.apart}>
      {row.startsDay && (
        <Glass style={styles.datePill}>
          <Text variant="caption" align="center">
            {format.day(row.at, row.today)}
          </Text>
        </Glass>
      )}
      {row.startsUnread && (
        <Text variant="label" align="center" style={styles.unreadDivider}>
          {t('chats.unreadDivider')}
        </Text>
      )}
      <View testID="message">
        <Bubble isMine={isMine}>
          <MessageContent
            chatId={row.conversationId}
            messageId={row.id}
            content={row.content}
            isMine={isMine}
          />
          <View style={styles.foot}>
            <Text variant="caption" tone={isMine ? 'secondary' : 'onBlue'}>
              {format.time(row.at)}
            </Text>
            {row.state && <StateIcon state={row.state} />}
          </View>
        </Bubble>
        {row.failure && <FailureActions messageId={row.id} failure={row.failure} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  apart: { paddingTop: SPACE.betweenRows },
  inRun: { paddingTop: 3 },
  datePill: {
    alignSelf: 'center',
    marginBottom: SPACE.betweenRows,
    paddingHorizontal: SPACE.listGutter,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: CORNER.round,
  },
  unreadDivider: {
    marginBottom: SPACE.betweenRows,
    marginTop: SPACE.tight,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.small,
    backgroundColor: INK.accentLine,
  },
  foot: { flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'center', gap: SPACE.tight },
});
