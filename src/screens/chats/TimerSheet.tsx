// Sets how long new messages last.
import { useState, type ReactNode } from 'react';
import { TIMERS_SECONDS } from '@domain/chats/timer';
import { CheckMark } from '@/components/ui/CheckMark';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { RowCard } from '@/components/ui/RowCard';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Chat } from '@/hooks/chats/useChat';
import { useChatSettings } from '@/hooks/chats/useChatSettings';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/i18n/locale';

export function TimerSheet({ chat, onClose }: { chat: Chat; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const { setTimer } = useChatSettings(chat.id);
  const [wanted, setWanted] = useState(chat.timerSeconds);
  const save = useAction(
    (seconds: Chat['timerSeconds']) => {
      setWanted(seconds);
      return setTimer(seconds);
    },
    { success: onClose },
  );

  return (
    <Sheet title={t('messages.timer')} layout="form" onClose={onClose}>
      <Text tone="secondary">{t('messages.timerHelp')}</Text>
      {[null, ...TIMERS_SECONDS].map((seconds) => (
        <RowCard
          key={seconds}
          role="radio"
          aria-checked={seconds === chat.timerSeconds}
          leading={<CheckMark isOn={seconds === chat.timerSeconds} />}
          trailing={save.isBusy && seconds === wanted && <Spinner />}
          onPress={() => save.run(seconds)}
        >
          <Text variant="title">{t(`messages.timers.${seconds ?? 'off'}`)}</Text>
        </RowCard>
      ))}
      <ErrorLine>{save.error}</ErrorLine>
    </Sheet>
  );
}
