// Says which numbers of an address book belong to members. The numbers are not stored.
import { succeed } from '@domain/result';
import { addressPath } from '../account/addresses';
import type { Handler } from '../platform/handler';
import { perDay, perHour, consumeRateLimit } from '../platform/rateLimit';
import { lookUpPeople } from './directory';
import { isFoundByNumber } from './isFoundByNumber';

// Enough for a large address book twice over, and too few to walk through a carrier's range.
const NUMBERS_PER_DAY = 10_000;

export const matchNumbers: Handler<'people.matchNumbers'> = {
  rateLimit: perHour(60),
  async run(server, { userId }, { numbers }) {
    const subject = `matched-numbers:${userId}`;
    const spent = await consumeRateLimit(server, subject, perDay(NUMBERS_PER_DAY), numbers.length);
    if (!spent.ok) return spent;

    const indexes = numbers.map((value) => addressPath({ kind: 'phone', value }));
    const people = await lookUpPeople(server.db, indexes);
    const matches = await Promise.all(
      numbers.map(async (number, position) => {
        const person = people[position];
        const isFound = person && (await isFoundByNumber(server.db, userId, person.id));
        return isFound ? [{ number, person }] : [];
      }),
    );
    return succeed(matches.flat());
  },
};
