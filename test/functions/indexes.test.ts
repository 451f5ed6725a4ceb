import { uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { fieldOverrides } from '../../firestore.indexes.json';
import { everythingIn, newDeletedUser } from '../support/deletedUser';

// Each takes under 500 writes a second with ten million members: see docs/performance.md.
const SELDOM_WRITTEN = [
  'audit.createdAt',
  'guestLists.expiresAt',
  'issuance.createdAt',
  'statuses.expiresAt',
];

test('no busy collection has an index that is ordered by time alone', async () => {
  const { project } = await newDeletedUser();
  const sequential = Object.entries(await everythingIn(project.db)).flatMap(([path, data]) => {
    const segments = path.split('/');
    const group = segments.at(-2);
    const isSequential = (field) => {
      const override = fieldOverrides.findLast(
        ({ collectionGroup, fieldPath }) =>
          collectionGroup === group && [field, '*'].includes(fieldPath),
      );
      // Beneath a parent, only an index over the whole group is shared by everyone.
      return (override?.indexes ?? [{ queryScope: 'COLLECTION' }]).some(
        ({ queryScope }) => segments.length === 2 || queryScope === 'COLLECTION_GROUP',
      );
    };
    return Object.keys(data)
      .filter((field) => data[field] instanceof Timestamp && isSequential(field))
      .map((field) => `${group}.${field}`);
  });
  expect(uniq(sequential).sort()).toEqual(SELDOM_WRITTEN);
});
