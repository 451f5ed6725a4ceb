// Tries every read and write on every kind of document in the access table.
import { intersection, mapValues } from 'es-toolkit';
import { deleteDoc, doc, getDoc, getDocs, limit, query } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { DOCUMENTS } from '../support/access/table';
import { clientOf, commitAs, isAllowed, remove, seed } from '../support/rules';

const ABILITIES = ['get', 'list', 'list-without-limit', 'create', 'update', 'delete'];
const CAST = {
  owner: 'owner',
  peer: 'peer',
  stranger: 'stranger',
  moderator: 'moderator',
  signedOut: null,
};

/** What each of `userIds` can do to the document, by their name in the table. */
async function abilitiesOf(userIds, path, data, stored = data) {
  const present = () => seed({ [path]: stored });
  const write = (document, userId) =>
    commitAs(clientOf(userId), userId, path, (batch) => batch.set(document, data));
  // Each is a request, and what to do before it so that it meets the state that it needs.
  const attempts = {
    create: [write, () => remove(path)],
    update: [write, present],
    get: [getDoc],
    list: [({ parent }) => getDocs(query(parent, limit(10)))],
    'list-without-limit': [({ parent }) => getDocs(parent)],
    delete: [deleteDoc, present],
  };
  const allowed = mapValues(userIds, () => []);
  for (const [ability, [request, prepare]] of Object.entries(attempts)) {
    const tries = (userId) => isAllowed(request(doc(clientOf(userId), path), userId));
    await prepare?.();
    const atOnce = await Promise.all(Object.values(userIds).map(tries));
    // A write that got through has changed what the others met, so they take turns.
    const mustRepeat = prepare && atOnce.length > 1 && atOnce.includes(true);
    for (const [position, [name, userId]] of Object.entries(userIds).entries()) {
      const isAble = mustRepeat ? await prepare().then(() => tries(userId)) : atOnce[position];
      if (isAble) allowed[name].push(ability);
    }
  }
  return mapValues(allowed, (some) => intersection(ABILITIES, some).join(' ') || undefined);
}

test.each(Object.keys(DOCUMENTS))('%s', async (name) => {
  const [args, expected, data = { userId: 'owner' }, others] = DOCUMENTS[name];
  const path = paths[name.split(' ')[0]](...args);
  await seed({
    [paths.account('moderator')]: { role: 'moderator', twoFactorEnabled: true, suspension: null },
    ...others,
  });
  const tryAs = (cast) => abilitiesOf(cast, path, data, others?.[path]);
  const found = await tryAs(CAST);
  if (/create|update|delete/.test(found.owner)) {
    await seed({ [paths.account('owner')]: { role: 'member', suspension: { until: null } } });
    Object.assign(found, await tryAs({ suspended: 'owner' }));
    await seed({
      [paths.account('owner')]: { role: 'member', suspension: null },
      [paths.edge('peer', 'owner')]: { isBlocked: true },
    });
    Object.assign(found, await tryAs({ blocked: 'owner' }));
  }
  expect(found).toEqual({ moderator: expected.stranger, ...expected });
});

test('every kind of document has a row', () => {
  expect(Object.keys(paths).filter((name) => !DOCUMENTS[name])).toEqual([]);
});

test('a collection that the rules do not name is closed', async () => {
  expect(await abilitiesOf(CAST, 'anything/owner', { userId: 'owner' })).toEqual({});
});

test('a suspended moderator cannot read cases', async () => {
  await seed({
    [paths.account('stranger')]: {
      role: 'moderator',
      twoFactorEnabled: true,
      suspension: { until: null },
    },
  });
  expect(
    await abilitiesOf({ suspended: 'stranger' }, paths.case('case'), { state: 'open' }),
  ).toEqual({});
});
