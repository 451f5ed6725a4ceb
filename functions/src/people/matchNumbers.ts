// Says which numbers of an address book belong to members. The numbers are not stored.
import { succeed } from '@domain/result';
import { addressPath } from '../account/addresses';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { lookUpPeople } from './directory';
import { isFoundByNumber } from './isFoundByNumber';
import { consumeNumberLookups } from './numberLookups';

export const matchNumbers: Handler<'people.matchNumbers'> = {
  rateLimit: perHour(60),
  async run(server, caller, { numbers }) {
    const { userId } = caller;
    const spent = await consumeNumberLookups(server, caller, numbers.length);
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
