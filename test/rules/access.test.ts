// Tries every read and write on every kind of document in the access table.
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
} from 'firebase/firestore';
import { paths } from '@domain/paths';
import { DOCUMENTS } from '../support/access/table';
import { clientOf, isAllowed, remove, seed } from '../support/rules';

async function abilitiesOf(userId, path, data) {
  const document = doc(clientOf(userId), path);
  const siblings = collection(document.firestore, document.parent.path);
  const attempts = {
    get: () => getDoc(document),
    list: () => getDocs(query(siblings, limit(10))),
    'list-without-limit': () => getDocs(siblings),
    create: () => remove(path).then(() => setDoc(document, data)),
    update: () => seed({ [path]: data }).then(() => setDoc(document, data)),
    delete: () => deleteDoc(document),
  };
  await seed({ [path]: data });
  const abilities = [];
  for (const [name, attempt] of Object.entries(attempts)) {
    if (await isAllowed(attempt())) abilities.push(name);
  }
  return abilities.join(' ') || undefined;
}

test.each(Object.keys(DOCUMENTS))('%s', async (name) => {
  const [args, expected, data = { userId: 'owner' }, others] = DOCUMENTS[name];
  const path = paths[name.split(' ')[0]](...args);
  await seed({ [paths.account('moderator')]: { role: 'moderator', suspension: null }, ...others });
  const found = {};
  for (const userId of ['owner', 'peer', 'stranger', 'moderator', null]) {
    found[userId ?? 'signedOut'] = await abilitiesOf(userId, path, data);
  }
  if (/create|update|delete/.test(found.owner)) {
    await seed({ [paths.account('owner')]: { role: 'member', suspension: { until: null } } });
    found.suspended = await abilitiesOf('owner', path, data);
    await seed({
      [paths.account('owner')]: { role: 'member', suspension: null },
      [paths.edge('peer', 'owner')]: { isBlocked: true },
    });
    found.blocked = await abilitiesOf('owner', path, data);
  }
  expect(found).toEqual({ moderator: expected.stranger, ...expected });
});

test('every kind of document has a row', () => {
  expect(Object.keys(paths).filter((name) => !DOCUMENTS[name])).toEqual([]);
});

test('a collection that the rules do not name is closed', async () => {
  expect(await abilitiesOf('owner', 'anything/owner', { userId: 'owner' })).toBeUndefined();
});

test('a suspended moderator cannot read cases', async () => {
  await seed({ [paths.account('stranger')]: { role: 'moderator', suspension: { until: null } } });
  expect(await abilitiesOf('stranger', paths.case('case'), { state: 'open' })).toBeUndefined();
});
