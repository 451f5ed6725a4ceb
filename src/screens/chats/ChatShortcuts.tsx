// What the page of any chat offers: search, mute, its starred messages, its media and its timer.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Glass } from '@/components/ui/Glass';
import { SettingRow } from '@/components/ui/SettingRow';
import { SPACE } from '@/config/metrics';
import type { Chat } from '@/hooks/chats/useChat';
import { useChatSettings } from '@/hooks/chats/useChatSettings';
import { usePerson } from '@/hooks/people/usePerson';
import { describeTimer } from '@/i18n/describeTimer';
import { useLocale } from '@/i18n/locale';
import { MuteSheet } from './MuteSheet';
import { TimerSheet } from './TimerSheet';
import { Tool, toolStyles } from './Tool';

export function ChatShortcuts({ chat }: { chat: Chat }): ReactNode {
  const { navigate } = useNavigation();
  const { t } = useLocale();
  const { id: chatId } = chat;
  const { isMuted, muteUntil } = useChatSettings(chatId);
  const maySetTimer = !usePerson(chat.peerId)?.isDeleted && chat.mayChange;
  const [open, setOpen] = useState<'mute' | 'timer' | null>(null);
  const close = (): void => setOpen(null);

  return (
    <>
      <Glass style={[toolStyles.row, styles.tools]}>
        <Tool
          icon="search-outline"
          label={t('messages.search')}
          onPress={() => navigate('Conversation', { chatId, opensSearch: true }, { pop: true })}
        />
        <Tool
          icon="images-outline"
          label={t('groups.sharedMedia')}
          onPress={() => navigate('SharedMedia', { chatId })}
        />
        <Tool
          icon="star-outline"
          label={t('messages.starred')}
          onPress={() => navigate('Starred', { chatId })}
        />
        <Tool
          icon={isMuted ? 'notifications-outline' : 'notifications-off-outline'}
          label={t(isMuted ? 'messages.unmute' : 'messages.mute')}
          onPress={() => (isMuted ? muteUntil(0) : setOpen('mute'))}
        />
      </Glass>
      <SettingRow
        icon="timer-outline"
        label={t('messages.timer')}
        detail={describeTimer(chat.timerSeconds, t)}
        onPress={maySetTimer ? () => setOpen('timer') : undefined}
      />
      {open === 'mute' && <MuteSheet chatId={chatId} onClose={close} />}
      {open === 'timer' && <TimerSheet chat={chat} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { alignItems: 'flex-start', gap: SPACE.snug, padding: SPACE.snug },
});
