import { createHmac } from 'node:crypto';
import { RING_MS } from '@domain/calls/call';
import { ABANDONED_AFTER_MS } from '@domain/calls/outcome';
import { directChatId } from '@domain/chats/conversation';
import { collections, paths } from '@domain/paths';
import { sweepCalls } from '@functions/calls/recordCall';
import { adaptersFromSettings } from '@functions/platform/settings';
import { writeCall } from '../../dev/samples/calls';
import { age } from '../../dev/server/passTime';
import { db, newMember, ports, read, server, serverAt } from '../support/fixtures';

let ali, zainab;
beforeEach(async () => ([ali, zainab] = await Promise.all([newMember(), newMember()])));

const aliCalls = (sketch) =>
  writeCall(server, { callerId: ali.id, calleeId: zainab.id, ...sketch });

async function tracesOf(callId) {
  const lines = await db.collection(collections.messages(directChatId(ali.id, zainab.id))).get();
  return {
    state: (await read(paths.call(callId)))?.state,
    sides: (await db.collection(`${paths.call(callId)}/sides`).get()).size,
    durations: lines.docs.map((line) => line.get('content.durationMs')),
  };
}

test.each([
  ['ended', 9000, { agoMs: 20_000, callee: { ending: 'hung-up', talkedMs: 9000 } }],
  ['declined', null, { callee: { ending: 'declined' } }],
  ['missed', null, { callee: { ending: 'busy' } }],
  ['missed', null, { caller: { ending: 'hung-up', talkedMs: 9000 } }],
  ['missed', null, { caller: { ending: 'merged', mergedInto: 'no-such-call' } }],
])('a call is recorded once as %s, %s ms: %j', async (state, durationMs, sketch) => {
  const callId = await aliCalls(sketch);
  await Promise.all([ali, zainab].map((member) => member.act('calls.record', { callId })));
  expect(await tracesOf(callId)).toEqual({ state, sides: 0, durations: [durationMs] });
});

test('the sweep ends a call that both apps left, and not one that is going on', async () => {
  const callId = await aliCalls({
    agoMs: 2 * RING_MS,
    caller: { talkedMs: 60_000 },
    callee: { talkedMs: 60_000 },
  });
  await sweepCalls(server);
  expect(await tracesOf(callId)).toEqual({ state: 'active', sides: 2, durations: [] });
  await age(db.doc(paths.call(callId)), ABANDONED_AFTER_MS);
  await sweepCalls(server);
  expect(await tracesOf(callId)).toEqual({ state: 'ended', sides: 0, durations: [60_000] });
});

test('a ringing call becomes missed at 45 s, and only its two people can ask', async () => {
  const callId = await aliCalls({});
  const rungOutAt = (await read(paths.call(callId))).createdAt.toMillis() + RING_MS;
  const stranger = await newMember();
  expect(await stranger.act('calls.record', { callId }, serverAt(rungOutAt))).toMatchObject({
    reason: 'not-allowed',
  });
  await zainab.act('calls.record', { callId }, serverAt(rungOutAt - 1));
  expect((await tracesOf(callId)).state).toBe('ringing');
  await zainab.act('calls.record', { callId }, serverAt(rungOutAt));
  expect((await tracesOf(callId)).state).toBe('missed');
});

test('TURN credentials name the member and expire, and calls need the operator’s servers', async () => {
  const base = {
    pepper: 'p'.repeat(32),
    mail: { host: '127.0.0.1', port: ports.mail, from: 'a@istikan.test' },
  };
  const ask = (calls) =>
    ali.act(
      'calls.getIceServers',
      {},
      { ...serverAt(2e12), ...adaptersFromSettings({ ...base, calls }) },
    );
  const turn = { urls: ['turn:turn.example.com'], secret: 's'.repeat(16) };
  const username = `${2e9 + 3 * 3600}:${ali.id}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  expect((await ask({ turn })).value).toEqual([{ urls: turn.urls, username, credential }]);
  expect(await ask(undefined)).toMatchObject({ reason: 'calls-unavailable' });
  expect(() => ask({})).toThrow('Calls need');
});
