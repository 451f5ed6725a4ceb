// Following one person.
import { useStore } from 'zustand';
import { followsOrAsks } from '@domain/people/reach';
import { useMember } from '@/context/services';
import { useEdge, usePerson } from './usePerson';

interface Following {
  /** False for the member themselves, and for someone they have blocked. */
  mayFollow: boolean;
  /** What its button says. */
  step: 'follow' | 'requested' | 'unfollow';
  toggle(): void;
}

export function useFollow(userId: string): Following {
  const member = useMember();
  const { follows } = member.people;
  const edge = useEdge(userId);
  const isPrivate = usePerson(userId)?.isPrivate;
  const unsent = useStore(follows.pending, (pending) => pending[userId]);
  const isWanted = unsent?.isFollowed ?? followsOrAsks(edge);
  const isRequested = edge.isRequested || (isPrivate && !edge.isFollowed);
  const whenWanted = isRequested ? 'requested' : 'unfollow';
  return {
    mayFollow: userId !== member.userId && !edge.isBlocked,
    step: isWanted ? whenWanted : 'follow',
    toggle: () => follows.add({ userId, isFollowed: !isWanted }),
  };
}
