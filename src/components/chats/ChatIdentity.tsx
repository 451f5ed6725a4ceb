// The picture and the name of a chat of any type.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/config/metrics';
import type { Chat } from '@/hooks/chats/useChat';
import { usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { PersonAvatar } from '../people/PersonAvatar';
import { PersonName } from '../people/PersonName';
import { Disc } from '../ui/Disc';
import { Icon } from '../ui/Icon';
import { SkeletonLine } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { GroupAvatar } from './GroupAvatar';

export function ChatAvatar({ chat, size }: { chat: Chat; size: number }): ReactNode {
  const peer = usePerson(chat.peerId);
  if (chat.isWithSelf) return <Disc icon="bookmark" size={size} isBlue />;
  if (chat.peerId === null) return <GroupAvatar id={chat.id} group={chat.group} size={size} />;
  return <PersonAvatar userId={chat.peerId} profile={peer} size={size} />;
}

export function ChatName({ chat }: { chat: Chat }): ReactNode {
  const peer = usePerson(chat.peerId);
  const { t } = useLocale();
  if (chat.isWithSelf)
    return (
      <Text variant="title" numberOfLines={1} style={styles.name}>
        {t('chats.withSelf')}
      </Text>
    );
  if (chat.peerId !== null) return <PersonName person={peer} />;
  if (!chat.group) return <SkeletonLine width={110} />;
  return (
    <View style={styles.line}>
      <Text variant="title" numberOfLines={1} style={styles.name}>
        {chat.group.title}
      </Text>
      <Icon name={chat.type === 'channel' ? 'megaphone' : 'people'} size={14} tone="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  name: { flexShrink: 1 },
});
