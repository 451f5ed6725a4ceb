// Changes a member's name and username.
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { mayTakeUsername } from './usernames';

export const updateProfile: Handler<'account.updateProfile'> = {
  allowance: perHour(20),
  run: ({ db }, { userId }, { displayName, username }) =>
    commitOptimistically(db, async (writes) => {
      const [profile, index] = await readAll(db, paths.profile(userId), paths.username(username));
      const available = mayTakeUsername(userId, username, index);
      if (!available.ok) return available;

      const formerUsername = profileSchema.parse(profile.data()).username;
      if (formerUsername !== username) {
        writes.create(index.ref, { userId });
        writes.delete(db.doc(paths.username(formerUsername)));
      }
      writes.update(profile.ref, { displayName, username }, unchangedSince(profile));
      return DONE;
    }),
};
