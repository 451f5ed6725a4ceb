// Sample people. Their numbers are invented, and nothing here ever sends a real SMS.
import type { AddressBookEntry } from '@/types/device';

export interface NewMember {
  displayName: string;
  username: string;
  phone: string;
  birthDate: string;
  pin?: string;
}

export const SAMPLE_PEOPLE = {
  zainab: {
    displayName: 'زينب (تجريبي)',
    username: 'sample_zainab',
    phone: '+9647700000001',
    birthDate: '1996-03-14',
    pin: '111222',
    about: 'funded, has the most chats',
  },
  ali: {
    displayName: 'علي (تجريبي)',
    username: 'sample_ali',
    phone: '+9647800000002',
    birthDate: '1993-11-02',
    pin: '222333',
    about: 'funded, writes Arabic',
  },
  rojan: {
    displayName: 'ڕۆژان (نموونە)',
    username: 'sample_rojan',
    phone: '+9647500000003',
    birthDate: '1999-03-21',
    pin: '333444',
    about: 'funded, writes Sorani',
  },
  sara: {
    displayName: 'Sara (sample)',
    username: 'sample_sara',
    phone: '+9647700000004',
    birthDate: '1990-07-30',
    pin: '444555',
    about: 'funded, writes English',
  },
  agent: {
    displayName: 'مكتب الكرادة (تجريبي)',
    username: 'sample_karrada',
    phone: '+9647900000005',
    birthDate: '1980-01-15',
    pin: '555666',
    about: 'an agent in Baghdad',
  },
} satisfies Record<string, NewMember & { about: string }>;

export type SampleName = keyof typeof SAMPLE_PEOPLE;
export type SampleIds = Record<SampleName, string>;

export const SAMPLE_ADDRESS_BOOK: AddressBookEntry[] = [
  { name: 'زنوبة', numbers: ['0770 000 0001'] },
  { name: 'Ali from work', numbers: ['+964 780 000 0002', '01 000 0123'] },
  { name: 'ڕۆژان', numbers: ['٠٧٥٠٠٠٠٠٠٠٣'] },
  { name: 'The generator man', numbers: ['07700000099'] },
];
