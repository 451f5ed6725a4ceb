// Everyone in a group, for choosing among them.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { matchesPerson } from '@domain/people/search';
import { succeed } from '@domain/result';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import { allPages } from '@/services/core/pages';
import { useDocumentPages, type Pages } from '../usePages';

export function useMemberIds(groupId: string): Pages<string> {
  const { groups } = useMember();
  return useDocumentPages(['memberIds', groupId], async () => {
    const members = await allPages(groups.roster(groupId));
    if (!members.ok) return members;
    return succeed({ items: members.value.map(({ userId }) => userId), next: null });
  });
}

/** Profiles are fetched only once there is something to look for. */
export function useMatchingIds(userIds: string[], query: string): string[] {
  const { profiles, store } = useMember().people;
  const people = useStore(store, (state) => state.people);
  const isSearching = !isBlank(query);
  useEffect(() => {
    if (isSearching) profiles.ensure(userIds);
  }, [profiles, userIds, isSearching]);
  return isSearching
    ? userIds.filter((id) => people[id] && matchesPerson(query, people[id]))
    : userIds;
}
