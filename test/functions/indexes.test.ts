import { uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { commitOptimistically } from '@functions/platform/commit';
import { fieldOverrides } from '../../firestore.indexes.json';
import { everythingIn, newDeletedUser } from '../support/deletedUser';
import { db } from '../support/fixtures';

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

test('a query that lacks its index is not tried again as a conflict', async () => {
  const missing = Object.assign(new Error('The query requires an index'), { code: 9 });
  const attempt = jest.fn().mockRejectedValue(missing);
  await expect(commitOptimistically(db, attempt)).rejects.toThrow('requires an index');
  expect(attempt).toHaveBeenCalledTimes(1);
});
