// A member's profile, as it is reported and cleared.
import { FieldValue } from 'firebase-admin/firestore';
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { releaseMedia } from '../media/release';
import type { Reportable } from '../moderation/reportable';
import { decode, readAll, readOne } from '../platform/documents';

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
    const path = paths.profile(id);
    const profile = await readOne(server.db, path, profileSchema);
    if (!profile) return;
    await server.db
      .doc(path)
      .update({ displayName: profile.username, avatarKey: null, bio: FieldValue.delete() });
    await releaseMedia(server, path);
  },
};
