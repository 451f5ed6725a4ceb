// Adds someone to the member's contacts.
import type { ReactNode } from 'react';
import type { Person } from '@domain/account/profile';
import { useSetContact } from '@/hooks/people/useEdgeActions';
import { useLocale } from '@/i18n/locale';
import { Pill } from '../ui/Pill';

export function AddContactPill({ person }: { person: Person }): ReactNode {
  const { t } = useLocale();
  const add = useSetContact(person, true);
  return (
    <Pill
      isBlue
      label={t('people.add')}
      aria-label={t('people.addNamed', { name: person.displayName })}
      isBusy={add.isBusy}
      onPress={add.run}
    />
  );
}
