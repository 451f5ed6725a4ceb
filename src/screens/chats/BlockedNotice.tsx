// Takes the composer's place in a chat with someone whom the member has blocked.
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useSetBlocked } from '@/hooks/people/useEdgeActions';
import { useLocale } from '@/i18n/locale';

export function BlockedNotice({ peerId }: { peerId: string }): ReactNode {
  const { t } = useLocale();
  const unblock = useSetBlocked(peerId, false);
  return (
    <Notice isInset icon="ban-outline" text={unblock.error ?? t('refusals.you-blocked')}>
      <Pill isBlue label={t('people.unblock')} isBusy={unblock.isBusy} onPress={unblock.run} />
    </Notice>
  );
}
