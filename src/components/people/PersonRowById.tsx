// A person in a list, before and after their profile is known.
import type { ReactNode } from 'react';
import { usePerson } from '@/hooks/people/usePerson';
import type { ChoiceRowProps } from '../ChoiceSheet';
import { SkeletonRows } from '../ui/SkeletonRows';
import { PersonRow } from './PersonRow';

export function PersonRowById({ userId, ...row }: ChoiceRowProps & { userId: string }): ReactNode {
  const person = usePerson(userId);
  return person ? <PersonRow person={person} {...row} /> : <SkeletonRows count={1} />;
}
