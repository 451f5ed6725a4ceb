// Says which numbers of an address book belong to members. The numbers are not stored.
import { succeed } from '@domain/result';
import { addressPath } from '../account/addresses';
import type { Handler } from '../platform/handler';
import { perDay, perHour, spendAllowance } from '../platform/rateLimit';
import { lookUpPeople } from './directory';

// Enough for a large address book twice over, and too few to walk through a carrier's range.
const NUMBERS_PER_DAY = 10_000;

export const matchNumbers: Handler<'people.matchNumbers'> = {
  allowance: perHour(60),
  async run(server, { userId }, { numbers }) {
    const subject = `matched-numbers:${userId}`;
    const spent = await spendAllowance(server, subject, perDay(NUMBERS_PER_DAY), numbers.length);
    if (!spent.ok) return spent;

    const indexes = numbers.map((value) => addressPath({ kind: 'phone', value }));
    const people = await lookUpPeople(server.db, indexes);
    return succeed(
      numbers.flatMap((number, position) => {
        const person = people[position];
        return person && person.id !== userId ? { number, person } : [];
      }),
    );
  },
};
