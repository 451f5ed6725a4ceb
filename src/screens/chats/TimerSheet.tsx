// Sets how long new messages last.
import type { ReactNode } from 'react';
import { TIMERS_SECONDS, type TimerSeconds } from '@domain/chats/timer';
import { OptionSheet } from '@/components/OptionSheet';
import type { Chat } from '@/hooks/chats/useChat';
import { useRequest } from '@/hooks/useRequest';
import { describeTimer } from '@/i18n/describeTimer';
import { useLocale } from '@/i18n/locale';

export function TimerSheet({ chat, onClose }: { chat: Chat; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const setTimer = useRequest('chats.setTimer');
  return (
    <OptionSheet<TimerSeconds | null>
      title={t('messages.timer')}
      help={t('messages.timerHelp')}
      options={[null, ...TIMERS_SECONDS]}
      chosen={chat.timerSeconds}
      nameOf={(seconds) => describeTimer(seconds, t)}
      save={(timerSeconds) => setTimer({ chatId: chat.id, timerSeconds })}
      onClose={onClose}
    />
  );
}
