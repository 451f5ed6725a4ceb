// The queries by which members find their debts and sulfas. access.test.ts tries each document.
import { collection, collectionGroup, getDocs, limit, query, where } from 'firebase/firestore';
import { collections } from '@domain/paths';
import { clientOf, isAllowed } from '../support/rules';

const whoMayList = async (queryOf) => {
  const cast = ['owner', 'peer', 'stranger', null];
  const verdicts = await Promise.all(cast.map((id) => isAllowed(getDocs(queryOf(clientOf(id))))));
  return cast.filter((_, position) => verdicts[position]);
};

test('only a customer finds their own pages, and nobody those of a whole book but its keeper', async () => {
  const peers = where('customerId', '==', 'peer');
  const everyBook = (...filters) =>
    whoMayList((db) => query(collectionGroup(db, 'debtPages'), ...filters));
  expect(await everyBook(peers, limit(30))).toEqual(['peer']);
  expect(await everyBook(peers)).toEqual([]);
  expect(await everyBook(limit(30))).toEqual([]);
  expect(await everyBook(where('customerId', '==', null), limit(30))).toEqual([]);
  expect(
    await whoMayList((db) => query(collection(db, collections.debtPages('owner')), limit(30))),
  ).toEqual(['owner']);
});

test('a member lists only the sulfas that they are in', async () => {
  const owners = where('memberIds', 'array-contains', 'owner');
  expect(await whoMayList((db) => query(collection(db, 'sulfas'), owners, limit(30)))).toEqual([
    'owner',
  ]);
});
