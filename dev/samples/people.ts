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
  moderator: {
    displayName: 'نور (تجريبي)',
    username: 'sample_noor',
    phone: '+9647700000006',
    birthDate: '1988-05-09',
    pin: '666777',
    about: 'a moderator',
  },
  teenager: {
    displayName: 'يوسف (تجريبي)',
    username: 'sample_yousif',
    phone: '+9647800000007',
    birthDate: `${new Date().getFullYear() - 15}-01-01`,
    pin: '777888',
    about: 'aged 15, whose one contact is Ali',
  },
  spammer: {
    displayName: 'اربح معنا (تجريبي)',
    username: 'sample_prizes',
    phone: '+9647500000008',
    birthDate: '1985-09-17',
    pin: '888999',
    about: 'has been reported',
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
