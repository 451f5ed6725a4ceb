import { collection, doc, getDocs, limit, query, where } from 'firebase/firestore';
import { RING_MS } from '@domain/calls/call';
import { MAX_CANDIDATES } from '@domain/calls/side';
import { paths } from '@domain/paths';
import { defaultPrivacy } from '@domain/people/reach';
import { callData, sideData } from '../support/callData';
import { ADDRESS } from '../support/memoryCalls';
import { REACH_CASES } from '../support/reachCases';
import { clientOf, commitAs, isAllowed, mayWrite, seed } from '../support/rules';

const SUSPENDED = { suspension: { until: null } };
const signalling = (candidates, sdp = 'v=0') => ({ signal: { round: 1, sdp, candidates } });

function mayPlace(overrides = {}, side = {}) {
  const db = clientOf('owner');
  const call = callData('owner', 'peer', overrides);
  return isAllowed(
    commitAs(db, 'owner', paths.call(call.id), (batch) =>
      batch
        .set(doc(db, paths.call(call.id)), call)
        .set(doc(db, paths.callSide(call.id, 'owner')), sideData(call, side)),
    ),
  );
}

/** `owner` is ringing `peer`. Resolves to a function that tries to write a side. */
async function ringing(overrides = {}) {
  const call = callData('owner', 'peer', { createdAt: new Date(), ...overrides });
  await seed({
    [paths.call(call.id)]: call,
    [paths.callSide(call.id, 'owner')]: sideData(call),
  });
  return (userId, fields = {}, writerId = userId) =>
    mayWrite(writerId, paths.callSide(call.id, userId), sideData(call, fields));
}

test.each(REACH_CASES)(
  'a call from $name',
  async ({ audience, sendersEdge, recipientsEdge, refusal }) => {
    await seed({
      [paths.settings('peer')]: { ...defaultPrivacy(false), whoCanCall: audience },
      ...(sendersEdge && { [paths.edge('owner', 'peer')]: sendersEdge }),
      ...(recipientsEdge && { [paths.edge('peer', 'owner')]: recipientsEdge }),
    });
    expect(await mayPlace()).toBe(refusal === null);
  },
);

test.each([
  ['to a teenager, from a stranger', paths.settings('peer'), defaultPrivacy(true)],
  ['from a suspended member', paths.account('owner'), SUSPENDED],
  ['to a suspended member', paths.account('peer'), SUSPENDED],
])('no call is placed %s', async (_name, path, data) => {
  await seed({ [path]: data });
  expect(await mayPlace()).toBe(false);
});

test('a call cannot be forged, shown to a third, dated or born finished', async () => {
  for (const overrides of [
    { callerId: 'stranger', participantIds: ['stranger', 'peer'] },
    { calleeId: 'owner', participantIds: ['owner', 'owner'] },
    { participantIds: ['owner', 'peer', 'stranger'] },
    { createdAt: new Date(Date.now() + RING_MS) },
    { state: 'ended' },
    { note: 'hello' },
  ])
    expect([overrides, await mayPlace(overrides)]).toEqual([overrides, false]);
});

test('nobody answers or ends for the other side, and a third party has no side', async () => {
  const maySay = await ringing();
  expect(await maySay('peer', {}, 'owner')).toBe(false);
  expect(await maySay('peer', {}, 'stranger')).toBe(false);
  expect(await maySay('stranger')).toBe(false);
  expect(await maySay('owner', { ending: 'cancelled' }, 'peer')).toBe(false);
  expect(await maySay('owner', { ending: 'declined' })).toBe(false);
  expect(await maySay('peer', { participantIds: ['stranger', 'peer'] })).toBe(false);
  expect(await maySay('peer')).toBe(true);
});

test('the caller shares no address until the callee accepts', async () => {
  expect(await mayPlace({}, signalling([ADDRESS]))).toBe(false);
  expect(await mayPlace({}, signalling([], `v=0\r\na=${ADDRESS}\r\n`))).toBe(false);
  const maySay = await ringing();
  expect(await maySay('owner', signalling([ADDRESS]))).toBe(false);
  expect(await maySay('peer', signalling([ADDRESS]))).toBe(true);
  expect(await maySay('owner', signalling(Array(MAX_CANDIDATES).fill(ADDRESS)))).toBe(true);
  expect(await maySay('owner', signalling(Array(MAX_CANDIDATES + 1).fill(ADDRESS)))).toBe(false);
});

test('the first device to answer keeps the call, and an ending is final', async () => {
  const maySay = await ringing();
  expect(await maySay('peer')).toBe(true);
  expect(await maySay('peer', { deviceId: 'tablet', ending: 'declined' })).toBe(false);
  expect(await maySay('peer', { ending: 'hung-up' })).toBe(true);
  expect(await maySay('peer')).toBe(false);
});

test.each([
  ['rang out', { createdAt: new Date(Date.now() - RING_MS) }],
  ['is over', { state: 'missed', ending: 'cancelled' }],
])('a call that %s cannot be answered', async (_name, overrides) => {
  expect(await (await ringing(overrides))('peer')).toBe(false);
});

test.each([
  ['a block', paths.edge('peer', 'owner'), { isBlocked: true }],
  ['a suspension', paths.account('owner'), SUSPENDED],
])('after %s in a call, one can only hang up', async (_name, path, data) => {
  const maySay = await ringing();
  await seed({ [path]: data });
  expect(await maySay('owner')).toBe(false);
  expect(await maySay('owner', { ending: 'cancelled' })).toBe(true);
});

test('only a member lists their calls, a page at a time', async () => {
  const own = where('participantIds', 'array-contains', 'owner');
  const mayList = (userId, ...constraints) =>
    isAllowed(getDocs(query(collection(clientOf(userId), 'calls'), ...constraints)));
  expect(await mayList('owner', own, limit(20))).toBe(true);
  expect(await mayList('owner', own)).toBe(false);
  expect(await mayList('owner', limit(20))).toBe(false);
  for (const userId of ['stranger', null])
    expect(await mayList(userId, own, limit(20))).toBe(false);
});
