// The other party of a ledger entry, as much of them as the entry shows.
import { nameOnly, type Person } from '@domain/account/profile';
import { usePerson } from '../people/usePerson';

export function useCounterparty(entry: {
  counterpartyId: string | null;
  isNameOnly?: boolean;
}): Person | undefined {
  const id = entry.counterpartyId;
  const person = usePerson(id);
  // Before the name has come too, or the avatar would be a link meanwhile.
  return id && entry.isNameOnly ? nameOnly(id, person) : person;
}
