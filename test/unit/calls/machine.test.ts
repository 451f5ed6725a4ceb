// The state machine inside its real runner, under any order of taps, events and time.
import fc from 'fast-check';
import { RING_MS } from '@domain/calls/call';
import { callOnAir, step } from '@domain/calls/machine';
import { refuse, succeed } from '@domain/result';
import { createCallRunner } from '@/services/calls/callRunner';
import { soundCalls } from '@/services/calls/callSounds';
import { createScope } from '@/services/core/scope';
import { createAudioFocus } from '@/services/media/audioFocus';
import { createCallsStore } from '@/stores/callsStore';
import { createMemoryCallTools } from '../../support/memoryCalls';

jest.useFakeTimers();

const CONTACT = 'ali';
const OFFER = { signal: { round: 1, sdp: 'caller', candidates: [] } };
// Likely moves are repeated, so that runs get deep into a call.
const MOVES = [
  ...['accept', 'answered', 'linked', 'unlinked', 'wait'].flatMap((move) => [move, move, move]),
  ...['dial', 'incoming', 'hang-up', 'ended', 'refused', 'broken', 'camera', 'microphone'],
];
const aMove = fc.record({
  type: fc.constantFrom(...MOVES),
  peerId: fc.constantFrom(CONTACT, 'stranger'),
  media: fc.constantFrom('audio', 'video'),
  rank: fc.nat(9),
  isStale: fc.constantFrom(false, false, false, true),
  waitMs: fc.constantFrom(50, 50, 3000, 11_000, RING_MS),
});

async function pass(durationMs) {
  for (const stepMs of [0, durationMs]) {
    jest.advanceTimersByTime(stepMs);
    for (let turn = 0; turn < 8; turn += 1) await null;
  }
}

function startPhone(hasServers) {
  const [store, audioFocus, tools] = [
    createCallsStore(),
    createAudioFocus(),
    createMemoryCallTools(),
  ];
  const faults = [];
  const scope = createScope((error) => faults.push(error));
  // Calls in which this phone has spoken, and that nobody has ended.
  const open = new Set();
  const runner = createCallRunner({
    clock: Date,
    scope,
    store,
    media: tools.media,
    getIceServers: () =>
      scope.sleep(20).then(() => (hasServers ? succeed([]) : refuse('unreachable'))),
    isContact: (peerId) => peerId === CONTACT,
    openSide:
      ({ id }) =>
      ({ signal, ending }) => {
        const isUnanswered = ['calling', 'ringing'].includes(store.getState().phase.name);
        if (isUnanswered && signal?.candidates.length) faults.push('address');
        if (ending) open.delete(id);
        else open.add(id);
      },
  });
  soundCalls(scope, store, tools.audio, audioFocus);
  const consented = new Set();

  async function make({ type, peerId, media, rank, isStale, waitMs }, index) {
    const callId = isStale ? 'earlier' : store.getState().phase.call?.id;
    const role = type === 'dial' ? 'caller' : 'callee';
    const call = {
      id: `${rank}-${index}`,
      peerId,
      role,
      media,
      startsWithCamera: type === 'dial' && media === 'video',
    };
    if (type === 'dial') consented.add(peerId);
    if (type === 'accept') consented.add(store.getState().phase.call?.peerId);
    if (type === 'ended' || type === 'refused') open.delete(callId);

    if (type === 'wait') await pass(waitMs);
    else if (type === 'camera' || type === 'microphone')
      [...tools.links][0]?.events.onDeviceFailed(type);
    else if (type === 'dial' || type === 'incoming')
      runner.dispatch({ type, call, ringsForMs: RING_MS });
    else runner.dispatch({ type, callId, withCamera: true, endReason: 'hung-up' });
    if (type === 'incoming') runner.hear(call.id, OFFER);
  }

  const held = () => [
    ...tools.links,
    ...tools.sounding,
    ...(audioFocus.isReserved() ? ['speaker'] : []),
  ];
  return {
    make,
    held,
    runner,
    scope,
    tools,
    faults,
    open,
    consented,
    phase: () => store.getState().phase,
  };
}

test('no order of events leaves a call stuck, a device open or the other side waiting', async () => {
  const reached = new Set();
  const moves = fc.array(aMove, { maxLength: 50, size: 'max' });
  const hasServers = fc.constantFrom(true, true, true, false);
  await fc.assert(
    fc.asyncProperty(moves, hasServers, fc.boolean(), async (story, isServed, signsOut) => {
      jest.clearAllTimers();
      const phone = startPhone(isServed);
      for (const [index, move] of story.entries()) {
        await phone.make(move, index);
        reached.add(phone.phase().name);
        const onAir = callOnAir(phone.phase());
        const mayListen = phone.phase().name !== 'ringing' && phone.consented.has(onAir?.peerId);
        const [link, ...others] = phone.tools.links;
        if (others.length > 0) phone.faults.push('second link');
        if ((link?.isListening || link?.camera) && !mayListen) phone.faults.push('device');
        if (link && onAir && !link.isListening) phone.faults.push('silence');
      }

      if (signsOut) phone.scope.close();
      // Only talking lasts, and only while the link does.
      else phone.runner.dispatch({ type: 'unlinked', callId: phone.phase().call?.id });
      await pass(RING_MS + 3000);
      if (!signsOut) expect([phone.phase().name, ...phone.open]).toEqual(['idle']);
      expect([phone.held(), phone.faults, jest.getTimerCount()]).toEqual([[], [], 0]);
    }),
    { numRuns: 1000 },
  );
  expect(reached.size).toBe(7);
});

test.each([
  [CONTACT, [OFFER.signal]],
  ['stranger', []],
])('only a contact’s offer is read before the member accepts: %s', async (peerId, readEarly) => {
  const phone = startPhone(true);
  const heard = () => [...phone.tools.links].map((link) => link.heard);
  await phone.make({ type: 'incoming', peerId, media: 'video', rank: 0 }, 0);
  await pass(1000);
  expect([heard(), phone.open.size]).toEqual([readEarly, 0]);

  await phone.make({ type: 'accept' }, 1);
  await pass(1000);
  expect([heard(), phone.open.size]).toEqual([[OFFER.signal], 1]);
  phone.scope.close();
});

test('two who call each other at once end up in the same call, with no camera they did not choose', () => {
  const kind = fc.constantFrom('audio', 'video');
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.uuid(), { minLength: 2, maxLength: 2 }),
      fc.tuple(kind, kind),
      (ids, kinds) => {
        const [one, other] = [0, 1].map((me) => {
          const callOf = (index, role) => ({
            id: ids[index],
            media: kinds[index],
            peerId: 'peer',
            role,
          });
          const startsWithCamera = kinds[me] === 'video';
          const [{ call }] = step(
            { name: 'calling', call: { ...callOf(me, 'caller'), startsWithCamera } },
            { type: 'incoming', call: callOf(1 - me, 'callee'), ringsForMs: RING_MS },
          );
          expect(call.startsWithCamera).toBe(startsWithCamera && call.media === 'video');
          return call;
        });
        expect([one.id, one.role === other.role]).toEqual([other.id, false]);
      },
    ),
  );
});
