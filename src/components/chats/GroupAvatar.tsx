// The picture of a group or a channel.
import type { ReactNode } from 'react';
import type { Group } from '@domain/groups/group';
import { Avatar } from '../ui/Avatar';

interface Props {
  id: string;
  group: Pick<Group, 'title' | 'photoKey'> | null;
  size: number;
}

export function GroupAvatar({ id, group, size }: Props): ReactNode {
  return <Avatar id={id} name={group?.title} size={size} />;
}
