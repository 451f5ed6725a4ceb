// Format 2's steps for private accounts and for searching cases.
import type { Firestore } from 'firebase-admin/firestore';
import { accountSchema, isUnderAge } from '@domain/account/account';
import { collections, paths } from '@domain/paths';
import { termsOf } from '@domain/searchTerms';
import { writePrivate } from '../contacts/setPrivate';
import { writeEdge } from '../people/edges';
import { followsOf } from '../people/follows';
import { isChosenFollower } from '../people/visibility';
import { unchangedSince } from '../platform/commit';
import { decodeItem, readAll } from '../platform/documents';
import { drain } from '../platform/sweep';
import type { MigrationStep } from './step';

function turnFollowsIntoRequests(db: Firestore, userId: string): Promise<void> {
  return drain(followsOf(db, userId, 'followers'), ({ ref }) =>
    db.runTransaction(async (transaction) => {
      const ownerId = String(ref.parent.parent?.id);
      const own = await transaction.get(ref);
      const theirs = await transaction.get(db.doc(paths.edge(userId, ownerId)));
      if (!own.get('isFollowed') || isChosenFollower({ own, theirs })) return;
      writeEdge(db, transaction, {
        ownerId,
        otherId: userId,
        isFollowed: false,
        isRequested: true,
      });
    }),
  );
}

export const PRIVACY_STEPS: MigrationStep[] = [
  {
    // In format 1, anyone could follow a teenager and see their photo.
    name: 'private-teenagers',
    toFormat: 2,
    documents: (db) => db.collection(collections.accounts),
    async migrate(server, writes, stored) {
      const { db, now } = server;
      const account = decodeItem(stored, accountSchema);
      if (!account || !isUnderAge(account, now()) || account.isPrivate !== undefined) return;
      await turnFollowsIntoRequests(db, stored.id);
      // It fails if they have chosen for themselves meanwhile.
      writes.update(stored.ref, { isPrivate: true }, unchangedSince(stored));
      writePrivate(server, writes, stored.id, true);
      const [settings] = await readAll(db, paths.settings(stored.id));
      if (!settings.get('whoCanSeePhoto'))
        writes.update(settings.ref, { whoCanSeePhoto: 'contacts' }, unchangedSince(settings));
    },
  },
  {
    // In format 1, a decided case could not be found by its words.
    name: 'case-terms',
    toFormat: 2,
    documents: (db) => db.collection(collections.cases),
    migrate(_server, writes, stored) {
      if (stored.get('state') === 'open') return;
      const searchTerms = termsOf(String(stored.get('excerpt')));
      writes.update(stored.ref, { searchTerms }, unchangedSince(stored));
    },
  },
];
