// People under a heading. With nobody, the heading goes too.
import type { ReactNode } from 'react';
import { SectionLabel } from '../ui/SectionLabel';
import { PersonRowById } from './PersonRowById';

export function PeopleSection({
  title,
  people = [],
}: {
  title: string;
  people?: { userId: string }[];
}): ReactNode {
  if (people.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {people.map(({ userId }) => (
        <PersonRowById key={userId} userId={userId} />
      ))}
    </>
  );
}
