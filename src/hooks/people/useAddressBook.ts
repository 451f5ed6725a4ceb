// Matching the phone's address book, when the member asks for it.
import { useState } from 'react';
import { useMember } from '@/context/services';
import type { AddressBookMatch } from '@/services/people/addressBook';
import { useAction, type RunningAction } from '../useAction';

export function useAddressBook(): { matches: AddressBookMatch[] | null; match: RunningAction<[]> } {
  const [matches, setMatches] = useState<AddressBookMatch[] | null>(null);
  const match = useAction(useMember().people.matchAddressBook, { success: setMatches });
  return { matches, match };
}
