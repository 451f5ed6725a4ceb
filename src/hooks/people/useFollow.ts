// Following one person.
import { useStore } from 'zustand';
import { useMember } from '@/context/services';
import { useEdge } from './usePerson';

interface Following {
  /** False for the member themselves, and for someone they have blocked. */
  mayFollow: boolean;
  isFollowed: boolean;
  toggle(): void;
}

export function useFollow(userId: string): Following {
  const member = useMember();
  const { follows } = member.people;
  const edge = useEdge(userId);
  const { isFollowed } = useStore(follows.pending, (pending) => pending[userId]) ?? edge;
  return {
    mayFollow: userId !== member.userId && !edge.isBlocked,
    isFollowed,
    toggle: () => follows.add({ userId, isFollowed: !isFollowed }),
  };
}
