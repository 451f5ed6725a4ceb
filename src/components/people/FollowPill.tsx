// Follows or unfollows someone. It is not drawn for the member themselves.
import type { ReactNode } from 'react';
import { useFollow } from '@/hooks/people/useFollow';
import { useLocale } from '@/i18n/locale';
import { Pill } from '../ui/Pill';

export function FollowPill({ userId }: { userId: string }): ReactNode {
  const { t } = useLocale();
  const { mayFollow, step, toggle } = useFollow(userId);
  if (!mayFollow) return null;
  return <Pill isBlue={step === 'follow'} label={t(`profiles.${step}`)} onPress={toggle} />;
}
