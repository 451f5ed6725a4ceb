// Changes a member's name, username, photo and bio.
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { DONE } from '@domain/result';
import { replacePhoto } from '../media/photo';
import { commitOptimistically, unchangedSince } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { mayTakeUsername, usernameEntry } from './usernames';

export const updateProfile: Handler<'account.updateProfile'> = {
  rateLimit: perHour(20),
  run: ({ db, now }, { userId }, { displayName, username, avatarKey, bio }) =>
    commitOptimistically(db, async (writes) => {
      const [profile, index] = await readAll(db, paths.profile(userId), paths.username(username));
      const available = mayTakeUsername(userId, username, index);
      if (!available.ok) return available;

      const former = profileSchema.parse(profile.data());
      const formerKey = former.avatarKey ?? null;
      const key = avatarKey === undefined ? formerKey : avatarKey;
      const change = { ownerId: userId, shownIn: profile.ref.path, key, formerKey };
      const photo = await replacePhoto({ db, now }, writes, change);
      if (!photo.ok) return photo;

      const entry = usernameEntry(userId, { displayName, username });
      if (former.username === username) {
        writes.set(index.ref, entry);
      } else {
        writes.create(index.ref, entry);
        writes.delete(db.doc(paths.username(former.username)));
      }
      writes.update(
        profile.ref,
        { displayName, username, avatarKey: key, ...(bio !== undefined && { bio }) },
        unchangedSince(profile),
      );
      return DONE;
    }),
};
