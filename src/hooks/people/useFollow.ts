// Following one person.
import { useMember } from '@/context/services';
import { useAction, type RunningAction } from '../useAction';
import { useToaster } from '../useToasts';
import { useEdge } from './usePerson';

interface Following {
  /** False for the member themselves, and for someone they have blocked. */
  mayFollow: boolean;
  isFollowed: boolean;
  toggle: RunningAction<[]>;
}

export function useFollow(userId: string): Following {
  const member = useMember();
  const { isBlocked, isFollowed } = useEdge(userId);
  return {
    mayFollow: userId !== member.userId && !isBlocked,
    isFollowed,
    toggle: useAction(() => member.people.setFollowed(userId, !isFollowed), {
      refusal: useToaster().explain,
    }),
  };
}
