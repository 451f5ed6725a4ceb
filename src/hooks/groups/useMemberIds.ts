// Everyone in a group, for choosing among them.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Membership } from '@domain/chats/conversation';
import { matchesPerson } from '@domain/people/search';
import { succeed, type Result } from '@domain/result';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import { allPages } from '@/services/core/allPages';
import type { FetchPage, Page } from '@/services/core/pages';
import { usePages, type Pages } from '../usePages';

async function asOnePage(fetchFirst: FetchPage<Membership>): Promise<Result<Page<string>>> {
  const members = await allPages(fetchFirst);
  if (!members.ok) return members;
  return succeed({ items: members.value.map(({ userId }) => userId), next: null });
}

export function useMemberIds(groupId: string): Pages<string> {
  const { groups } = useMember();
  return usePages(() => asOnePage(groups.roster(groupId)), groupId, { keepsItsPlace: true });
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
