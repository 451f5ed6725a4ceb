// What the member can do from someone else's profile.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FollowPill } from '@/components/people/FollowPill';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useOpenChatWith } from '@/hooks/chats/useDirectChat';
import { useSetBlocked } from '@/hooks/people/useEdgeActions';
import { useEdge } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';
import { PillRow } from './PillRow';

export function PersonActions({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openChatWith = useOpenChatWith();
  const unblock = useSetBlocked(userId, false);

  if (useEdge(userId).isBlocked) {
    return (
      <Notice icon="ban-outline" text={unblock.error ?? t('refusals.you-blocked')}>
        <Pill label={t('people.unblock')} isBusy={unblock.isBusy} onPress={unblock.run} />
      </Notice>
    );
  }
  return (
    <PillRow>
      <FollowPill isStretched userId={userId} />
      <Pill isStretched label={t('profiles.message')} onPress={() => openChatWith(userId)} />
      <Pill
        isStretched
        label={t('wallet.sendMoney')}
        onPress={() => navigation.navigate('SendMoney', { payeeId: userId })}
      />
    </PillRow>
  );
}
