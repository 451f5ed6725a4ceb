// How far one of the member's own messages has come.
import type { ReactNode } from 'react';
import type { MessageState } from '@domain/chats/message';
import { Icon } from '@/components/ui/Icon';
import type { Tone } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import type { IconName } from '@/types/icon';

const LOOKS: Record<MessageState, { name: IconName; tone: Tone }> = {
  queued: { name: 'time-outline', tone: 'secondary' },
  sent: { name: 'checkmark', tone: 'secondary' },
  delivered: { name: 'checkmark-done', tone: 'secondary' },
  // Filled as well as blue: on a cheap screen in the sun, colour alone does not tell them apart.
  read: { name: 'checkmark-done-circle', tone: 'link' },
  failed: { name: 'alert-circle', tone: 'danger' },
};

export function StateIcon({ state }: { state: MessageState }): ReactNode {
  const { t } = useLocale();
  return <Icon {...LOOKS[state]} size={16} label={t(`chats.states.${state}`)} />;
}
