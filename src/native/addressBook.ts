// Reads names and numbers from the phone's contacts.
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { refuse, succeed, type Result } from '@domain/result';
import type { AddressBookEntry } from '@/types/device';

export async function readAddressBook(): Promise<Result<AddressBookEntry[]>> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return refuse('address-book-denied');
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  return succeed(
    contacts.map(({ fullName, phones }) => ({
      name: fullName ?? '',
      numbers: phones.flatMap(({ number }) => number ?? []),
    })),
  );
}
