// Offers a free username that is spelled from a name.
import { randomInt } from 'node:crypto';
import { usernameStemOf } from '@domain/account/latinName';
import { parseUsername } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { mayTakeUsername } from './usernames';

const ENDING_DIGITS = [2, 2, 4, 6];

export const suggestUsername: Handler<'account.suggestUsername'> = {
  rateLimit: perHour(120),
  allowsNoProfile: true,
  async run({ db }, { userId }, { displayName }) {
    const stem = usernameStemOf(displayName);
    const endings = ENDING_DIGITS.map((digits) => randomInt(10 ** (digits - 1), 10 ** digits));
    const usernames = ['', ...endings]
      .map((ending) => `${stem}${ending}`)
      .filter((username) => parseUsername(username).ok);
    const indexes = await readAll(db, ...usernames.map(paths.username));
    const free = usernames.find((username, position) => {
      const index = indexes[position];
      return index && mayTakeUsername(userId, username, index).ok;
    });
    return free ? succeed(free) : refuse('username-taken');
  },
};
