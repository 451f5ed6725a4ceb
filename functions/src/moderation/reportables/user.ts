// A member's profile, as it is reported and cleared.
import { FieldValue } from 'firebase-admin/firestore';
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { usernameEntry } from '../../account/usernames';
import { releaseMedia } from '../../media/release';
import type { Reportable } from '../reportable';
import { commitOptimistically, unchangedSince } from '../../platform/commit';
import { decode, readAll } from '../../platform/documents';

export const reportableUser: Reportable<'user'> = {
  async examine({ db }, _reporter, { id }) {
    const [stored] = await readAll(db, paths.profile(id));
    const profile = decode(stored, profileSchema);
    if (!profile) return refuse('person-not-found');
    const text = [profile.displayName, `@${profile.username}`, stored.get('bio')].join('\n').trim();
    const mediaKeys = profile.avatarKey ? [profile.avatarKey] : [];
    return succeed({ authorId: id, exhibit: { text, mediaKeys } });
  },
  async remove(server, { id }) {
    const { db } = server;
    await commitOptimistically(db, async (writes) => {
      const [stored] = await readAll(db, paths.profile(id));
      const username = decode(stored, profileSchema)?.username;
      if (!username) return;
      const cleared = { displayName: username, avatarKey: null, bio: FieldValue.delete() };
      writes.update(stored.ref, cleared, unchangedSince(stored));
      // Or Explore would still find them by the name that was removed.
      writes.set(db.doc(paths.username(username)), usernameEntry(id, { ...cleared, username }));
    });
    await releaseMedia(server, paths.profile(id));
  },
};
