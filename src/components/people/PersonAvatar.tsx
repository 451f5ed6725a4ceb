// A member's avatar, before and after their profile is known.
import type { ReactNode } from 'react';
import type { Person, Profile } from '@domain/account/profile';
import { PhotoAvatar } from '../media/PhotoAvatar';

interface Props {
  userId: string;
  profile: (Profile & Pick<Person, 'isDeleted' | 'isNameOnly'>) | undefined;
  size: number;
}

export function PersonAvatar({ userId, profile, size }: Props): ReactNode {
  return (
    <PhotoAvatar
      photoKey={profile?.avatarKey}
      id={userId}
      name={profile?.isDeleted ? undefined : profile?.displayName}
      size={size}
    />
  );
}
