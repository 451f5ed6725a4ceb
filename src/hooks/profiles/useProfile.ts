// What a profile shows: the person, their counts, and the lists behind them.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Person } from '@domain/account/profile';
import type { ProfileCounts } from '@domain/profiles/contracts';
import { useMember } from '@/context/services';
import { usePerson } from '../people/usePerson';
import { useActionAnswer } from '../useAnswer';

/** Null until the server has said. */
export function useProfileCounts(userId: string): ProfileCounts | null {
  const { result } = useActionAnswer('people.count', { userId });
  return result?.ok ? result.value : null;
}

export function useLatestPerson(userId: string): Person | undefined {
  const { profiles } = useMember().people;
  useFocusEffect(useCallback(() => profiles.reload(userId), [profiles, userId]));
  return usePerson(userId);
}
