// What the member can do from someone else's profile.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AddBackNotice } from '@/components/people/AddBackNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useOpenChatWith } from '@/hooks/chats/useDirectChat';
import { useSetBlocked } from '@/hooks/people/useEdgeActions';
import { useFollow } from '@/hooks/people/useFollow';
import { useEdge } from '@/hooks/people/usePerson';
import { useHiddenIds, useSetHidden } from '@/hooks/reels/useHidden';
import { useLocale } from '@/i18n/locale';
import { ButtonRow } from './ButtonRow';

export function PersonActions({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openChatWith = useOpenChatWith();
  const { step, toggle } = useFollow(userId);
  const [wasUnblocked, setUnblocked] = useState(false);
  const unblock = useSetBlocked(userId, false, () => setUnblocked(true));

  const isHidden = useHiddenIds().includes(userId);
  const setHidden = useSetHidden();

  if (useEdge(userId).isBlocked) {
    return (
      <Notice icon="ban-outline" text={unblock.error ?? t('refusals.you-blocked')}>
        <Pill label={t('people.unblock')} isBusy={unblock.isBusy} onPress={unblock.run} />
      </Notice>
    );
  }
  return (
    <>
      {wasUnblocked && <AddBackNotice userId={userId} />}
      {isHidden && (
        <Notice icon="eye-off-outline" text={t('reels.hiddenHere')}>
          <Pill label={t('reels.showAgain')} onPress={() => setHidden(userId, false)} />
        </Notice>
      )}
      <ButtonRow>
        <Button
          look={step === 'follow' ? 'primary' : 'secondary'}
          label={t(`profiles.${step}`)}
          onPress={toggle}
        />
        <Button
          look="secondary"
          label={t('profiles.message')}
          onPress={() => openChatWith(userId)}
        />
        <Button
          look="secondary"
          label={t('wallet.sendMoney')}
          onPress={() => navigation.navigate('SendMoney', { payeeId: userId })}
        />
      </ButtonRow>
    </>
  );
}
