// A person in a list.
import type { ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { handleOf, isolate } from '@/i18n/bidi';
import { otherNameOf } from '@/i18n/describePerson';
import { RowCard, type RowCardProps } from '../ui/RowCard';
import { Text } from '../ui/Text';
import { LinkedAvatar } from './LinkedAvatar';
import { PersonAvatar } from './PersonAvatar';
import { PersonName } from './PersonName';

interface Props extends Omit<RowCardProps, 'leading'> {
  person: Person;
  detail?: string;
}

export function PersonRow({ person, detail = otherNameOf(person), ...row }: Props): ReactNode {
  // Leaving for a profile would lose what has been ticked so far.
  const isLinked = row.role !== 'checkbox';
  const Avatar = isLinked ? LinkedAvatar : PersonAvatar;
  return (
    <RowCard
      testID="person"
      {...row}
      leadsWithLink={isLinked}
      leading={<Avatar userId={person.id} profile={person} size={44} />}
    >
      <PersonName person={person} />
      <Text variant="subtitle" tone="secondary" numberOfLines={1}>
        {handleOf(person.username)}
        {detail ? ` · ${isolate(detail)}` : null}
      </Text>
    </RowCard>
  );
}
