// Finds one person by their exact username or mobile number.
import { paths } from '@domain/paths';
import { DONE, refuse, succeed } from '@domain/result';
import { addressPath } from '../account/addresses';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { lookUpPeople } from './directory';
import { isFoundByNumber } from './isFoundByNumber';
import { consumeNumberLookups } from './numberLookups';

export const find: Handler<'people.find'> = {
  rateLimit: perHour(300),
  allowsSuspended: true,
  async run(server, caller, { query: { by, value } }) {
    const [{ db }, { userId }] = [server, caller];
    const spent = by === 'phone' ? await consumeNumberLookups(server, caller, 1) : DONE;
    if (!spent.ok) return spent;
    const index = by === 'phone' ? addressPath({ kind: 'phone', value }) : paths.username(value);
    const [person] = await lookUpPeople(db, [index]);
    if (!person) return refuse('person-not-found');
    if (person.id === userId) return refuse('yourself');
    const isFound = by === 'username' || (await isFoundByNumber(db, userId, person.id));
    return isFound ? succeed(person) : refuse('person-not-found');
  },
};
