// Whom the chat is with and what they are doing, then its calls, and the menu that holds its timer.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isChatWithSelf } from '@domain/chats/conversation';
import { typeOfGroup } from '@domain/groups/group';
import { ChatAvatar, ChatName } from '@/components/chats/ChatIdentity';
import { Blue } from '@/components/ui/Blue';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE } from '@/config/metrics';
import type { Chat } from '@/hooks/chats/useChat';
import { useChatTitle } from '@/hooks/chats/useNames';
import { usePresenceLine } from '@/hooks/chats/usePeerPresence';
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
  if (isChatWithSelf(id)) return t('chats.onlyYou');
  if (typist) return t('messages.isTyping', { name: isolate(typist.displayName) });
  return group && !ended && t(`groups.${typeOfGroup(id)}.size`, { count: group.memberCount });
}

export function ConversationHeader({ chat, typistId, onSearch }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { id: chatId, peerId } = chat;
  const peer = usePerson(peerId);
  const name = useChatTitle(chat);
  const maySetTimer = chat.mayChange && !peer?.isDeleted;
  const [open, setOpen] = useState<'timer' | 'menu' | null>(null);
  const close = (): void => setOpen(null);
  const showDetails = (): void =>
    navigation.navigate(chat.type === 'direct' ? 'ChatInfo' : 'GroupInfo', { chatId });

  return (
    <>
      <Touchable
        aria-label={t('people.moreAbout', { name: name ?? '' })}
        onPress={showDetails}
        style={styles.header}
      >
        <View>
          <ChatAvatar chat={chat} size={40} />
          {chat.timerSeconds ? (
            <Blue testID="timer-mark" style={styles.timer}>
              <Icon name="timer-outline" size={13} tone="onBlue" />
            </Blue>
          ) : null}
        </View>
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
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        label={t('messages.menu')}
        onPress={() => setOpen('menu')}
      />
      {open === 'timer' && <TimerSheet chat={chat} onClose={close} />}
      {open === 'menu' && (
        <ChatMenuSheet
          chatId={chatId}
          onSearch={onSearch}
          onTimer={maySetTimer ? () => setOpen('timer') : undefined}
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
    gap: SPACE.snug,
    paddingVertical: SPACE.tight,
  },
  // The name may run into the empty margin of the button beside it.
  names: { flex: 1, marginEnd: -SPACE.tight },
  timer: { position: 'absolute', bottom: -2, end: -4, padding: 2, borderRadius: CORNER.round },
});
