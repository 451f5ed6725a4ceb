// A page of a member's followers, of those whom they follow, or of those who ask to.
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { profileSchema } from '@domain/account/profile';
import { paths } from '@domain/paths';
import { refuse, succeed } from '@domain/result';
import { storedInstant } from '@domain/time';
import { decodeItem, readAll } from '../platform/documents';
import type { Handler } from '../platform/handler';
import { newestAfter } from '../platform/paging';
import { perHour } from '../platform/rateLimit';
import { followsOf } from './follows';
import { blockedAmong } from './blocks';
import { maySeeProfile } from './visibility';

const PAGE_SIZE = 30;

export const listFollows: Handler<'people.listFollows'> = {
  rateLimit: perHour(600),
  allowsSuspended: true,
  async run(server, caller, { userId, side, after }) {
    const { db } = server;
    if (side === 'requests' && userId !== caller.userId) return refuse('not-allowed');
    const isOwnEdge = side === 'following';
    const pathOf = (id: string): string =>
      isOwnEdge ? paths.edge(userId, id) : paths.edge(id, userId);
    const personOn = ({ ref }: QueryDocumentSnapshot): string =>
      isOwnEdge ? ref.id : String(ref.parent.parent?.id);

    const { docs } = await newestAfter(followsOf(db, userId, side), 'followedAt', after, pathOf)
      .limit(PAGE_SIZE)
      .get();
    const ids = docs.map(personOn);
    const [isVisible, blockedIds, profiles] = await Promise.all([
      maySeeProfile(server, caller.userId, userId),
      blockedAmong(db, caller.userId, ids),
      readAll(db, ...ids.map(paths.profile)),
    ]);
    if (!isVisible) return succeed({ items: [], next: null });

    const last = docs[PAGE_SIZE - 1];
    return succeed({
      items: profiles.flatMap((snapshot) => {
        const profile = decodeItem(snapshot, profileSchema);
        return profile && !blockedIds.has(snapshot.id) ? { id: snapshot.id, ...profile } : [];
      }),
      next: last ? { at: storedInstant.parse(last.get('followedAt')), id: personOn(last) } : null,
    });
  },
};
