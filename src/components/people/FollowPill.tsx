// Follows or unfollows someone. It is not drawn for the member themselves.
import type { ReactNode } from 'react';
import { useFollow } from '@/hooks/people/useFollow';
import { useLocale } from '@/i18n/locale';
import { Pill } from '../ui/Pill';

export function FollowPill({ userId }: { userId: string }): ReactNode {
  const { t } = useLocale();
  const { mayFollow, isFollowed, toggle } = useFollow(userId);
  if (!mayFollow) return null;
  return (
    <Pill
      isBlue={!isFollowed}
      label={t(isFollowed ? 'profiles.unfollow' : 'profiles.follow')}
      onPress={toggle}
    />
  );
}
