// Finds members among the phone's contacts. Only the numbers leave the phone.
import { chunk, uniq, uniqBy } from 'es-toolkit/array';
import { MAX_NAME_CHARACTERS } from '@domain/account/profile';
import { MAX_NUMBERS_PER_MATCH } from '@domain/people/contracts';
import { parseMobileNumber } from '@domain/people/phone';
import { succeed, type Result } from '@domain/result';
import { firstCharacters, tidyLine } from '@domain/text';
import type { AddressBookEntry } from '@/types/device';
import type { MemberContext } from '../core/memberContext';
import type { Profiles } from './profiles';

export interface AddressBook {
  memberIds: string[];
  /** Those who were not found, to be invited. */
  others: { name: string; number: string }[];
}

export function savedNameIn({ name }: AddressBookEntry): string {
  return firstCharacters(tidyLine(name), MAX_NAME_CHARACTERS);
}

export async function matchAddressBook(
  { userId, request, device }: MemberContext,
  profiles: Profiles,
): Promise<Result<AddressBook>> {
  const read = await device.readAddressBook();
  if (!read.ok) return read;
  const entries = read.value.map((entry) => ({
    name: savedNameIn(entry),
    numbers: entry.numbers
      .map(parseMobileNumber)
      .flatMap((number) => (number.ok ? number.value : [])),
  }));

  const idsByNumber = new Map<string, string>();
  for (const numbers of chunk(
    uniq(entries.flatMap((entry) => entry.numbers)),
    MAX_NUMBERS_PER_MATCH,
  )) {
    const found = await request('people.matchNumbers', { numbers });
    if (!found.ok) return found;
    for (const { number, person } of found.value) idsByNumber.set(number, person.id);
  }

  const savedNames = new Map<string, string>();
  const others: AddressBook['others'] = [];
  for (const { name, numbers } of entries) {
    const ids = numbers.flatMap((number) => idsByNumber.get(number) ?? []);
    for (const id of ids) if (id !== userId) savedNames.set(id, name);
    if (ids.length === 0 && numbers[0]) others.push({ name, number: numbers[0] });
  }
  profiles.setSavedNames(savedNames);
  return succeed({
    memberIds: [...savedNames.keys()],
    others: uniqBy(others, ({ number }) => number),
  });
}
