// The groups that the caller shares with someone. Not channels, whose subscribers are hidden.
import { intersection } from 'es-toolkit/array';
import { typeOfGroup } from '@domain/groups/group';
import { succeed } from '@domain/result';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { readGroupIds } from './roster';

export const listCommon: Handler<'groups.listCommon'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run({ db }, caller, { userId }) {
    const [mine, theirs] = await Promise.all([
      readGroupIds(db, caller.userId),
      readGroupIds(db, userId),
    ]);
    return succeed(intersection(mine, theirs).filter((id) => typeOfGroup(id) === 'group'));
  },
};
