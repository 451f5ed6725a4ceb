// A member's avatar, before and after their profile is known.
import type { ReactNode } from 'react';
import type { Profile } from '@domain/account/profile';
import { PhotoAvatar } from '../media/PhotoAvatar';

interface Props {
  userId: string;
  profile: Profile | undefined;
  size: number;
}

export function PersonAvatar({ userId, profile, size }: Props): ReactNode {
  return (
    <PhotoAvatar
      photoKey={profile?.avatarKey}
      id={userId}
      name={profile?.displayName}
      size={size}
    />
  );
}
