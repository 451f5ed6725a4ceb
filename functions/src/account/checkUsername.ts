// Says whether a username is free, while it is being typed.
import { paths } from '@domain/paths';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { mayTakeUsername } from './usernames';

export const checkUsername: Handler<'account.checkUsername'> = {
  rateLimit: perHour(300),
  allowsNoProfile: true,
  async run({ db }, { userId }, { username }) {
    const [index] = await readAll(db, paths.username(username));
    return mayTakeUsername(userId, username, index);
  },
};
