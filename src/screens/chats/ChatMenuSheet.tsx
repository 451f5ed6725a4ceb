// What can be done with a whole chat, from its header or its row in the list.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useChat } from '@/hooks/chats/useChat';
import { useChatSettings } from '@/hooks/chats/useChatSettings';
import { useChatTitle } from '@/hooks/chats/useNames';
import { describeTimer } from '@/i18n/describeTimer';
import { useLocale } from '@/i18n/locale';
import { MuteSheet } from './MuteSheet';

interface Props {
  chatId: string;
  onSearch?(): void;
  onTimer?(): void;
  onDeleted?(): void;
  onClose(): void;
}

export function ChatMenuSheet({ chatId, onSearch, onTimer, onDeleted, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const chat = useChat(chatId);
  const { type, ended, timerSeconds } = chat;
  const name = useChatTitle(chat);
  const settings = useChatSettings(chatId);
  const [step, setStep] = useState<'menu' | 'mute' | 'clear' | 'remove'>('menu');

  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  function remove(): void {
    settings.remove();
    onDeleted?.();
  }

  if (step === 'mute') return <MuteSheet chatId={chatId} onClose={onClose} />;
  return (
    <Sheet title={name ?? t('messages.menu')} onClose={onClose}>
      {onTimer && (
        <SettingRow
          icon="timer-outline"
          label={t('messages.timer')}
          detail={describeTimer(timerSeconds, t)}
          onPress={onTimer}
        />
      )}
      {onSearch ? (
        <>
          <SettingRow
            icon="search-outline"
            label={t('messages.search')}
            onPress={closeAnd(onSearch)}
          />
          <SettingRow
            icon="images-outline"
            label={t('groups.sharedMedia')}
            onPress={closeAnd(() => navigation.navigate('SharedMedia', { chatId }))}
          />
        </>
      ) : (
        <SettingRow
          icon={settings.isUnread ? 'mail-open-outline' : 'mail-unread-outline'}
          label={t(settings.isUnread ? 'messages.markRead' : 'messages.markUnread')}
          onPress={closeAnd(() => settings.markUnread(!settings.isUnread))}
        />
      )}
      <SettingRow
        icon={settings.isMuted ? 'notifications-outline' : 'notifications-off-outline'}
        label={t(settings.isMuted ? 'messages.unmute' : 'messages.mute')}
        onPress={settings.isMuted ? closeAnd(() => settings.muteUntil(0)) : () => setStep('mute')}
      />
      <SettingRow
        icon="pin-outline"
        label={t(settings.isPinned ? 'messages.unpin' : 'messages.pin')}
        onPress={closeAnd(() => settings.pin(!settings.isPinned))}
      />
      <SettingRow
        icon="archive-outline"
        label={t(settings.isArchived ? 'messages.unarchive' : 'messages.archive')}
        onPress={closeAnd(() => settings.archive(!settings.isArchived))}
      />
      <SettingRow
        isDanger
        icon="remove-circle-outline"
        label={t('messages.clear.label')}
        onPress={() => setStep('clear')}
      />
      {(type === 'direct' || ended !== null) && (
        <SettingRow
          isDanger
          icon="trash-outline"
          label={t('messages.remove.label')}
          onPress={() => setStep('remove')}
        />
      )}
      {step !== 'menu' && (
        <Dialog
          title={t(`messages.${step}.title`)}
          help={t(`messages.${step}.help`)}
          confirmLabel={t(`messages.${step}.label`)}
          onConfirm={closeAnd(step === 'clear' ? settings.clear : remove)}
          onClose={() => setStep('menu')}
        />
      )}
    </Sheet>
  );
}
