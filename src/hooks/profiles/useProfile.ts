// What a profile shows: the person, their counts, and the lists behind them.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Person } from '@domain/account/profile';
import type { FollowSide, ProfileCounts } from '@domain/profiles/contracts';
import { useMember } from '@/context/services';
import { useEdge, usePerson } from '../people/usePerson';
import { usePublishedCount } from '../publishing/usePublications';
import { useIsOffline } from '../useIsOffline';
import { usePages, type Pages } from '../usePages';

/** Null until the server has said. */
export function useProfileCounts(userId: string): ProfileCounts | null {
  const { people } = useMember();
  const { isBlocked, isFollowed } = useEdge(userId);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const publishedCount = usePublishedCount('post');
  const [counts, setCounts] = useState<ProfileCounts | null>(null);

  useEffect(() => {
    if (!isFocused || isOffline) return;
    let isCurrent = true;
    void people.count({ userId }).then((counted) => {
      if (isCurrent && counted.ok) setCounts(counted.value);
    });
    return () => {
      isCurrent = false;
    };
  }, [people, userId, isBlocked, isFollowed, isFocused, isOffline, publishedCount]);
  return counts;
}

export function useLatestPerson(userId: string): Person | undefined {
  const { profiles } = useMember().people;
  useEffect(() => profiles.reload(userId), [profiles, userId]);
  return usePerson(userId);
}

export function useFollowList(userId: string, side: FollowSide): Pages<Person> {
  return usePages(useMember().people.follows(userId, side), userId + side);
}
