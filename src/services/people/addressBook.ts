// Finds members among the phone's contacts. Only the numbers leave the phone.
import { chunk } from 'es-toolkit/array';
import type { Person } from '@domain/account/profile';
import { MAX_NUMBERS_PER_MATCH } from '@domain/people/contracts';
import { parseMobileNumber } from '@domain/people/phone';
import { succeed, type Result } from '@domain/result';
import type { MemberContext } from '../core/memberContext';

export interface AddressBookMatch {
  person: Person;
  savedAs: string;
}

export async function matchAddressBook({
  request,
  device,
}: MemberContext): Promise<Result<AddressBookMatch[]>> {
  const entries = await device.readAddressBook();
  if (!entries.ok) return entries;

  const namesByNumber = new Map<string, string>();
  for (const { name, numbers } of entries.value) {
    for (const number of numbers.map(parseMobileNumber)) {
      if (number.ok) namesByNumber.set(number.value, name);
    }
  }

  const matches: AddressBookMatch[] = [];
  for (const numbers of chunk([...namesByNumber.keys()], MAX_NUMBERS_PER_MATCH)) {
    const found = await request('people.matchNumbers', { numbers });
    if (!found.ok) return found;
    for (const { number, person } of found.value) {
      matches.push({ person, savedAs: namesByNumber.get(number) ?? '' });
    }
  }
  return succeed(matches);
}
