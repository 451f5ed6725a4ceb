// The members of a group whom an @ in its composer could mean.
import type { ComponentProps, ReactNode } from 'react';
import { MentionChoice } from '@/components/people/MentionChoice';
import { useMemberIds } from '@/hooks/groups/useMemberIds';

type Props = Omit<ComponentProps<typeof MentionChoice>, 'userIds'> & { groupId: string };

export function GroupMentionChoice({ groupId, ...choice }: Props): ReactNode {
  return <MentionChoice {...choice} userIds={useMemberIds(groupId).items} />;
}
