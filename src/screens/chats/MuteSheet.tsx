// Asks how long a chat is to be muted.
import type { ReactNode } from 'react';
import { MUTED_FOR_GOOD } from '@domain/chats/chatSettings';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { useChatSettings } from '@/hooks/chats/useChatSettings';
import { useNow } from '@/hooks/useClock';
import { useLocale } from '@/i18n/locale';

const MUTE_CHOICES = [
  ['hours', 8 * HOUR_MS],
  ['week', 7 * DAY_MS],
  ['always', Infinity],
] as const;

export function MuteSheet({ chatId, onClose }: { chatId: string; onClose(): void }): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const { muteUntil } = useChatSettings(chatId);

  function muteFor(durationMs: number): void {
    onClose();
    muteUntil(Math.min(now() + durationMs, MUTED_FOR_GOOD));
  }

  return (
    <Sheet title={t('messages.mute')} onClose={onClose}>
      {MUTE_CHOICES.map(([name, durationMs]) => (
        <SettingRow
          key={name}
          icon="notifications-off-outline"
          label={t(`messages.muteFor.${name}`)}
          onPress={() => muteFor(durationMs)}
        />
      ))}
    </Sheet>
  );
}
