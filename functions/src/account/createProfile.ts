// Completes a new account with a name, a username and a birth date.
import { checkAge, isMinor } from '@domain/account/birthDate';
import type { Profile } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { defaultPrivacy } from '@domain/people/reach';
import { DONE } from '@domain/result';
import { replacePhoto } from '../media/photo';
import { commitOptimistically } from '../platform/commit';
import { readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { perHour } from '../platform/rateLimit';
import { mayTakeUsername, usernameEntry } from './usernames';

export const createProfile: Handler<'account.createProfile'> = {
  rateLimit: perHour(60),
  allowsNoProfile: true,
  // An account can open under the ban of its number's last one.
  allowsSuspended: true,
  async run({ db, now }, { userId }, { displayName, username, birthDate, avatarKey = null }) {
    const age = checkAge(birthDate, now());
    if (!age.ok) return age;

    return commitOptimistically(db, async (writes) => {
      const [profile, index] = await readAll(db, paths.profile(userId), paths.username(username));
      // A repeat changes nothing, so the birth date is given once.
      if (profile.exists) return DONE;
      const available = mayTakeUsername(userId, username, index);
      if (!available.ok) return available;
      const change = {
        ownerId: userId,
        shownIn: profile.ref.path,
        key: avatarKey,
        formerKey: null,
      };
      const photo = await replacePhoto({ db, now }, writes, change);
      if (!photo.ok) return photo;

      const isTeenager = isMinor(birthDate, now());
      // Stored, so that turning 18 does not open the account.
      const visibility = isTeenager && { isPrivate: true };
      writes.create(index.ref, usernameEntry(userId, { displayName, username }));
      writes.create(profile.ref, {
        displayName,
        username,
        isAgent: false,
        avatarKey,
        ...visibility,
      } satisfies Profile);
      writes.create(db.doc(paths.settings(userId)), defaultPrivacy(isTeenager));
      writes.update(db.doc(paths.account(userId)), { birthDate, ...visibility });
      return DONE;
    });
  },
};
