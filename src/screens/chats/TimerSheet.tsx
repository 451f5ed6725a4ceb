// Sets how long new messages last.
import type { ReactNode } from 'react';
import { TIMERS_SECONDS } from '@domain/chats/timer';
import { OptionSheet } from '@/components/OptionSheet';
import type { Chat } from '@/hooks/chats/useChat';
import { useChatSettings } from '@/hooks/chats/useChatSettings';
import { useLocale } from '@/i18n/locale';

export function TimerSheet({ chat, onClose }: { chat: Chat; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const { setTimer } = useChatSettings(chat.id);
  return (
    <OptionSheet
      title={t('messages.timer')}
      help={t('messages.timerHelp')}
      options={[null, ...TIMERS_SECONDS]}
      chosen={chat.timerSeconds}
      nameOf={(seconds) => t(`messages.timers.${seconds ?? 'off'}`)}
      save={setTimer}
      onClose={onClose}
    />
  );
}
