// Another member, and how the signed-in member stands with them.
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Person } from '@domain/account/profile';
import { NO_EDGE, type Edge } from '@domain/people/reach';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';

/** Undefined until their profile has been fetched once. */
export function usePerson(userId: string | null): Person | undefined {
  const { people } = useMember();
  const { t } = useLocale();
  useEffect(() => (userId ? people.profiles.watch(userId) : undefined), [people, userId]);
  const person = useStore(people.store, (state) => (userId ? state.people[userId] : undefined));
  return useMemo(
    () => (person?.isDeleted ? { ...person, displayName: t('deletion.deletedAccount') } : person),
    [person, t],
  );
}

/** Among those whom the device knows. */
export function usePersonNamed(username: string): Person | undefined {
  return useStore(useMember().people.store, ({ people }) =>
    Object.values(people).find((person) => person.username === username),
  );
}

export function useRefreshPeople(): () => void {
  return useMember().people.profiles.refreshWatched;
}

export function useEdge(userId: string): Edge {
  return useStore(useMember().people.store, ({ edges }) => edges[userId] ?? NO_EDGE);
}
