// After an unblock, offers to add back someone whom the block took out of the member's contacts.
import type { ReactNode } from 'react';
import { useEdge, usePerson } from '@/hooks/people/usePerson';
import { isolate } from '@/i18n/bidi';
import { useLocale } from '@/i18n/locale';
import { Notice } from '../ui/Notice';
import { AddContactPill } from './AddContactPill';

export function AddBackNotice({
  userId,
  isInset,
}: {
  userId: string;
  isInset?: boolean;
}): ReactNode {
  const { t } = useLocale();
  const person = usePerson(userId);
  const { isBlocked, isContact, wasContact } = useEdge(userId);
  if (!person || !wasContact || isBlocked || isContact) return null;
  return (
    <Notice
      isInset={isInset}
      icon="person-add-outline"
      text={t('people.addBack', { name: isolate(person.displayName) })}
    >
      <AddContactPill person={person} />
    </Notice>
  );
}
