// An avatar that opens its owner's profile.
import type { ComponentProps, ReactNode } from 'react';
import { PersonAvatar } from './PersonAvatar';
import { ProfileLink } from './ProfileLink';

export function LinkedAvatar(props: ComponentProps<typeof PersonAvatar>): ReactNode {
  if (props.profile?.isNameOnly) return <PersonAvatar {...props} />;
  return (
    <ProfileLink userId={props.userId}>
      <PersonAvatar {...props} />
    </ProfileLink>
  );
}
