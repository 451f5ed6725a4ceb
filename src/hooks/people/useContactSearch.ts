// The member's contacts, narrowed by a query, and whoever else on Istikan that query names.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Person } from '@domain/account/profile';
import { parseLookup } from '@domain/people/lookup';
import { matchesPerson } from '@domain/people/search';
import type { Result } from '@domain/result';
import { isBlank } from '@domain/text';
import { useMember } from '@/context/services';
import { useLocale } from '@/i18n/locale';
import { useAnswerAsTyped } from '../useAnswer';

interface ContactSearch {
  contacts: Person[];
  lookup: Result<Person> | null;
  isLookingUp: boolean;
}

export function useSortedContacts(): Person[] {
  const { people, edges } = useStore(useMember().people.store);
  const { language } = useLocale();
  return useMemo(() => {
    const { compare } = new Intl.Collator(language);
    return Object.values(people)
      .filter(({ id }) => edges[id]?.isContact)
      .sort((one, other) => compare(one.displayName, other.displayName));
  }, [people, edges, language]);
}

export function useContactSearch(query: string): ContactSearch {
  const everyone = useSortedContacts();
  const question = parseLookup(query);
  const lookup = useAnswerAsTyped(
    'people.find',
    question.ok ? { query: question.value.value } : null,
  );
  return {
    contacts: isBlank(query) ? everyone : everyone.filter((one) => matchesPerson(query, one)),
    lookup,
    isLookingUp: question.ok && lookup === null,
  };
}
