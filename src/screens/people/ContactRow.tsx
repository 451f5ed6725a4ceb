// A person in the contacts screens: "Add" for a stranger, and a menu for anyone already known.
import { useState, type ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { AddContactPill } from '@/components/people/AddContactPill';
import { PersonRow } from '@/components/people/PersonRow';
import { PersonSheet } from '@/components/people/PersonSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useEdge, usePerson } from '@/hooks/people/usePerson';
import { useLocale } from '@/i18n/locale';

interface Props {
  person: Person;
  onPick(personId: string): void;
}

export function ContactRow({ person, onPick }: Props): ReactNode {
  const { t } = useLocale();
  const { isContact, isBlocked } = useEdge(person.id);
  // The person is kept, not a flag: the list may hand this row to someone else meanwhile.
  const [inSheet, setInSheet] = useState<Person | null>(null);
  const menu = (
    <IconButton
      icon="ellipsis-vertical"
      size={20}
      label={t('people.moreAbout', { name: person.displayName })}
      onPress={() => setInSheet(person)}
    />
  );
  return (
    <>
      <PersonRow
        person={person}
        onPress={() => onPick(person.id)}
        action={isContact || isBlocked ? menu : <AddContactPill person={person} />}
      />
      {inSheet && <PersonSheet person={inSheet} onClose={() => setInSheet(null)} />}
    </>
  );
}

export function ContactRowById({
  userId,
  onPick,
}: Omit<Props, 'person'> & { userId: string }): ReactNode {
  const person = usePerson(userId);
  return person ? <ContactRow person={person} onPick={onPick} /> : <SkeletonRows count={1} />;
}
