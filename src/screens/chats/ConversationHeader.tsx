// Whom the chat is with and what they are doing, then its calls, its timer and its menu.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeOfGroup } from '@domain/groups/group';
import { ChatAvatar, ChatName } from '@/components/chats/ChatIdentity';
import { PersonSheet } from '@/components/people/PersonSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/config/metrics';
import type { Chat } from '@/hooks/chats/useChat';
import { usePresenceLine } from '@/hooks/chats/useLiveness';
import { usePerson } from '@/hooks/people/usePerson';
import { handleOf, isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { DialButtons } from '../calls/DialButtons';
import { ChatMenuSheet } from './ChatMenuSheet';
import { TimerSheet } from './TimerSheet';

interface Props {
  chat: Chat;
  typistId: string | null;
  onSearch(): void;
}

function PeerLine({ peerId, isTyping }: { peerId: string; isTyping: boolean }): ReactNode {
  const { t } = useLocale();
  const peer = usePerson(peerId);
  const presence = usePresenceLine(peerId);
  return isTyping ? t('messages.typing') : (presence ?? (peer && handleOf(peer.username)));
}

function GroupLine({ chat: { id, group, ended }, typistId }: Omit<Props, 'onSearch'>): ReactNode {
  const { t } = useLocale();
  const typist = usePerson(typistId);
  if (typist) return t('messages.isTyping', { name: isolate(typist.displayName) });
  return group && !ended && t(`groups.${typeOfGroup(id)}.size`, { count: group.memberCount });
}

export function ConversationHeader({ chat, typistId, onSearch }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { id: chatId, peerId } = chat;
  const peer = usePerson(peerId);
  const [open, setOpen] = useState<'person' | 'timer' | 'menu' | null>(null);
  const close = (): void => setOpen(null);
  const showDetails = (): void =>
    peerId ? setOpen('person') : navigation.navigate('GroupInfo', { chatId });

  return (
    <>
      <Touchable
        aria-label={t('people.moreAbout', { name: peer?.displayName ?? chat.group?.title ?? '' })}
        onPress={peer?.isDeleted ? undefined : showDetails}
        style={styles.header}
      >
        <ChatAvatar chat={chat} size={40} />
        <View style={styles.names}>
          <ChatName chat={chat} />
          <Text variant="caption" tone={typistId ? 'link' : 'secondary'} numberOfLines={1}>
            {peerId ? (
              <PeerLine peerId={peerId} isTyping={typistId !== null} />
            ) : (
              <GroupLine chat={chat} typistId={typistId} />
            )}
          </Text>
        </View>
      </Touchable>
      {peerId !== null && !peer?.isDeleted && <DialButtons peerId={peerId} />}
      {(peerId !== null || chat.isAdmin) && !peer?.isDeleted && (
        <IconButton
          icon={chat.timerSeconds ? 'timer' : 'timer-outline'}
          size={22}
          label={t('messages.timer')}
          onPress={() => setOpen('timer')}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        label={t('messages.menu')}
        onPress={() => setOpen('menu')}
      />
      {open === 'person' && peer && <PersonSheet person={peer} onClose={close} />}
      {open === 'timer' && <TimerSheet chat={chat} onClose={close} />}
      {open === 'menu' && (
        <ChatMenuSheet
          chatId={chatId}
          onSearch={onSearch}
          onDeleted={() => navigation.goBack()}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.betweenRows,
    paddingVertical: SPACE.tight,
  },
  names: { flex: 1 },
});
