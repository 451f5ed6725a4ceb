// The picture of a group or a channel.
import type { ReactNode } from 'react';
import type { Group } from '@domain/groups/group';
import { PhotoAvatar } from '../media/PhotoAvatar';

interface Props {
  id: string;
  group: Pick<Group, 'title' | 'photoKey'> | null;
  size: number;
}

export function GroupAvatar({ id, group, size }: Props): ReactNode {
  return <PhotoAvatar id={id} name={group?.title} photoKey={group?.photoKey} size={size} />;
}
