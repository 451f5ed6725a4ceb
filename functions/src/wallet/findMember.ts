// Says whose code was scanned or typed.
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { lookUpPeople } from '../people/directory';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';

export const findMember: Handler<'wallet.findMember'> = {
  rateLimit: perHour(600),
  async run({ db }, { userId }, { memberCode }) {
    const [person] = await lookUpPeople(db, [paths.memberCode(memberCode)]);
    if (!person) return refuse('member-code-unknown');
    return person.id === userId ? refuse('yourself') : succeed(person);
  },
};
