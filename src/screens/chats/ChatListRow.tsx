// One chat in the list: who, when, the last message or the draft, and the unread count.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '@domain/time';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonName } from '@/components/people/PersonName';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { SkeletonLine } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/config/metrics';
import { useChatRow } from '@/hooks/chats/useChatList';
import { usePeerId } from '@/hooks/chats/useDirectChat';
import { usePerson } from '@/hooks/people/usePerson';
import { describeContent } from '@/i18n/describeContent';
import { useLocale } from '@/i18n/locale';
import { StateIcon } from './StateIcon';

interface Props {
  chatId: string;
  today: Instant;
}

export const ChatListRow = memo(function ChatListRow({ chatId, today }: Props): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const peerId = usePeerId(chatId);
  const peer = usePerson(peerId);
  const { content, at, state, unreadCount, draft } = useChatRow(chatId);
  const showsDraft = draft !== undefined && unreadCount === 0;
  const needsAttention = state === 'queued' || state === 'failed';
  const preview = showsDraft
    ? { icon: null, text: draft }
    : content && describeContent(content, locale);

  return (
    <RowCard
      testID="chat"
      leading={<PersonAvatar userId={peerId} profile={peer} size={50} />}
      onPress={() => navigation.navigate('Conversation', { chatId })}
    >
      <View style={styles.line}>
        <PersonName person={peer} />
        {at !== undefined && (
          <Text variant="caption" tone="secondary" style={styles.time}>
            {format.brief(at, today)}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        {state && (needsAttention || !showsDraft) && <StateIcon state={state} />}
        {showsDraft && (
          <Text variant="label" tone="danger">
            {t('chats.draft')}
          </Text>
        )}
        {preview?.icon && <Icon name={preview.icon} size={15} tone="secondary" />}
        {preview === undefined ? (
          <SkeletonLine width="70%" />
        ) : (
          <Text variant="subtitle" tone="secondary" numberOfLines={1} style={styles.preview}>
            {preview.text}
          </Text>
        )}
        <CountBadge count={unreadCount} colour="unread" />
      </View>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.tight,
  },
  time: { flexShrink: 0, marginStart: SPACE.tight },
  preview: { flex: 1 },
});
