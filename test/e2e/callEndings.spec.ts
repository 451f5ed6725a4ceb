import { RING_MS } from '@domain/calls/call';
import { CONNECT_MS, RECONNECT_TRIES, RECONNECT_TRY_MS } from '@domain/calls/machine';
import { HOUR_MS } from '@domain/time';
import { writeCall } from '../../dev/samples/calls';
import { expect, test } from '../support/browser';
import { server } from '../support/fixtures';
import { routeAction } from '../support/routeAction';
import { choosePill } from '../support/steps/agents';
import {
  callViewOn,
  endingsOf,
  expectCallView,
  expectMore,
  expectReleased,
  expectTalking,
  setRoute,
  skipWait,
  twoCallers,
  WITH_DEVICES,
  withProbe,
} from '../support/steps/calls';
import { startChat } from '../support/steps/chats';

test('declined, cancelled, missed and unconnected calls end, and an old one never rings @calls', async ({
  newPerson,
}) => {
  const [ali, zainab] = await twoCallers(newPerson);
  await zainab.tap('Back');
  async function ring() {
    await ali.tap('Voice call');
    await expectCallView(zainab, 'Incoming voice call');
  }

  await ring();
  await Promise.all([expectCallView(ali, 'Declined'), zainab.tap('Decline')]);
  await expectReleased(ali, zainab);

  await ring();
  await ali.tap('End');
  await zainab.seesToast('Missed voice call');
  await expectReleased(ali, zainab);

  await ring();
  await skipWait(ali, RING_MS);
  await expectCallView(ali, 'No answer');
  await expectReleased(ali, zainab);
  await expect(zainab.row('message', 'Missed voice call')).toHaveCount(2);

  await zainab.tap('Back');
  await choosePill(zainab, 'Calls');
  await expect(zainab.row('logged-call', 'Missed')).toHaveCount(2);
  await setRoute(zainab, { iceTransportPolicy: 'relay', iceServers: [] });
  await zainab.tap('Call back');
  await ali.tap('Accept');
  await expectCallView(zainab, 'Connecting…');
  await skipWait(zainab, CONNECT_MS);
  await Promise.all([ali, zainab].map((phone) => expectCallView(phone, 'Could not connect')));
  await expectReleased(ali, zainab);

  await zainab.page.goto('about:blank');
  await writeCall(server, {
    callerId: ali.member.id,
    calleeId: zainab.member.id,
    agoMs: HOUR_MS,
  });
  const tones = [];
  zainab.page.on(
    'request',
    (request) => request.url().includes('.wav') && tones.push(request.url()),
  );
  await zainab.page.goto('/');
  expect(await endingsOf(zainab)).toEqual([
    'missed: unanswered',
    'declined: declined',
    'missed: cancelled',
    'missed: unanswered',
    'ended: failed',
  ]);
  expect([tones, await callViewOn(zainab).count()]).toEqual([[], 0]);
});

test('calling at once, busy, answered on another device, and the other app killed @calls', async ({
  newPerson,
  newPhone,
}) => {
  const [[ali, zainab], rojan, tablet] = await Promise.all([
    twoCallers(newPerson),
    newPerson({ displayName: 'Rojan' }, WITH_DEVICES).then(withProbe),
    newPhone(),
  ]);

  // Neither call is placed until both have dialled.
  const held = [];
  for (const phone of [ali, zainab]) {
    await routeAction(phone, 'calls.getIceServers', (route) => held.push(route), 1);
    await phone.tap('Voice call');
  }
  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map((route) => route.continue()));
  await expectTalking(ali, zainab);
  await Promise.all([
    expectMore(ali, 'energy'),
    expectMore(zainab, 'energy'),
    startChat(rojan, ali.member),
    tablet.signIn(zainab.member),
  ]);

  await Promise.all([expectCallView(rojan, 'On another call'), rojan.tap('Voice call')]);
  await expectTalking(ali, zainab);
  await ali.tap('End');
  await expectReleased(ali, zainab, rojan);

  await ali.button('Voice call').dispatchEvent('click');
  await expectCallView(tablet, 'Incoming voice call');
  await Promise.all([expectCallView(tablet, 'Answered on another device'), zainab.tap('Accept')]);
  await expectTalking(ali, zainab);

  await zainab.restart();
  await expectCallView(ali, 'Reconnecting…');
  for (let tries = 0; tries < RECONNECT_TRIES; tries += 1) await skipWait(ali, RECONNECT_TRY_MS);
  await expectCallView(ali, 'Connection lost');
  await expectReleased(ali);
  expect(await endingsOf(ali)).toEqual(['ended: hung-up', 'missed: busy', 'ended: dropped']);
});
