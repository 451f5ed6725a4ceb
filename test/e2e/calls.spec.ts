import { expect, test } from '../support/browser';
import { choosePill } from '../support/steps/agents';
import {
  callViewOn,
  endingsOf,
  expectCallView,
  expectMore,
  expectReleased,
  expectTalking,
  flip,
  received,
  setRoute,
  sidesOf,
  twoCallers,
} from '../support/steps/calls';
import { say } from '../support/steps/chats';
import { openUdpProxy } from '../support/udpProxy';

test('two people see and hear each other, and go on in a tile @calls @core', async ({
  newPerson,
}) => {
  const [ali, zainab] = await twoCallers(newPerson);
  await zainab.tap(zainab.t('messages.menu'));
  await ali.tap('Video call');
  await expectCallView(ali, 'Ringing…');
  await expectCallView(zainab, 'Incoming video call');
  await zainab.page.waitForFunction(() => probe.connections[0]?.iceGatheringState === 'complete');
  expect(await zainab.page.evaluate(() => probe.tracks)).toEqual([]);
  const [{ signal }, ...others] = await sidesOf(ali);
  expect([signal.candidates, others]).toEqual([[], []]);
  expect(signal.sdp).not.toMatch(/a=candidate|c=IN IP. (?!0\.0\.0\.0)/);

  await zainab.tap('Accept');
  await expectTalking(ali, zainab);
  await Promise.all([ali, zainab].map((phone) => expectMore(phone, 'frames', 'energy')));

  await flip(ali, 'Mute');
  await flip(ali, 'Camera');
  await expectCallView(zainab, /Their microphone is off.*Their camera is off/);
  // The browser's microphone beeps twice a second.
  await expect(async () => {
    const before = await received(zainab);
    await expect
      .poll(async () => (await received(zainab)).seconds, { intervals: [100] })
      .toBeGreaterThan(before.seconds + 1.5);
    const after = await received(zainab);
    expect(after.energy - before.energy).toBeLessThan(1e-5);
    expect(after.frames).toBe(before.frames);
  }).toPass({ timeout: 30_000 });
  await flip(ali, 'Mute');
  await flip(ali, 'Camera');
  await ali.tap('Switch camera');

  await ali.tap('Shrink the call');
  await ali.button('Return to the call').hover();
  await ali.page.mouse.down();
  await ali.page.mouse.move(100, 400, { steps: 6 });
  await ali.page.mouse.up();
  expect((await ali.button('Return to the call').boundingBox()).x).toBeLessThan(150);
  await say(ali, 'still here');
  await Promise.all([ali, zainab].map((phone) => expectMore(phone, 'frames', 'energy')));
  await ali.tap('Return to the call');
  await Promise.all([expectCallView(zainab, 'Call ended'), ali.tap('End')]);
  await expectReleased(ali, zainab);
  await expect(ali.row('message', 'Video call')).toContainText(/Video call\d:\d\d/);
  expect(await endingsOf(ali)).toEqual(['ended: hung-up']);
});

test('a relay-only call passes through TURN, and restarts ICE after a drop @calls', async ({
  newPerson,
}) => {
  test.skip(!process.env.ISTIKAN_TEST_CALLS, 'ISTIKAN_TEST_CALLS names no TURN server');
  const [url] = JSON.parse(process.env.ISTIKAN_TEST_CALLS).turn.urls;
  const line = await openUdpProxy(Number(url.match(/^turn:127\.0\.0\.1:(\d+)/)[1]));
  const phones = await twoCallers(newPerson);
  const [ali, zainab] = phones;
  const route = { iceTransportPolicy: 'relay', turnUrl: `turn:127.0.0.1:${line.port}` };
  await Promise.all(phones.map((phone) => setRoute(phone, route)));
  await ali.tap('Video call');
  await zainab.tap('Accept');
  await Promise.all(phones.map((phone) => expectMore(phone, 'frames', 'energy')));
  const before = await Promise.all(phones.map(received));
  expect(before).toMatchObject([{ road: 'relay' }, { road: 'relay' }]);

  line.setUp(false);
  await Promise.all(phones.map((phone) => expectCallView(phone, 'Reconnecting…')));
  line.setUp(true);
  await expectTalking(ali, zainab);
  for (const [index, phone] of phones.entries()) {
    await expect.poll(async () => (await received(phone)).iceName).not.toBe(before[index].iceName);
    await expectMore(phone, 'frames', 'energy');
  }
  await zainab.tap('End');
  await expectReleased(ali, zainab);
  line.close();
});

test('check 4: a block or "Who can call" stops a call; so does a denied microphone, except on loopback @calls @core', async ({
  newPerson,
}) => {
  const [ali, zainab] = await twoCallers(newPerson, { permissions: [] });
  async function aliIsTold(words) {
    await ali.tap('Voice call');
    await ali.sees(words);
    await ali.tap('Close');
  }
  await aliIsTold('needs the microphone so that you can be heard');

  for (const phone of [ali, zainab]) {
    await phone.tap('Dev panel');
    await phone.tap(/Loopback media: off/);
    await phone.tap('Close the panel');
  }
  await ali.tap('Video call');
  await zainab.tap('Accept');
  await expectTalking(ali, zainab);

  await zainab.member.act('people.setBlocked', { userId: ali.member.id, isBlocked: true });
  await expectReleased(zainab, ali);
  await aliIsTold('This person cannot be reached right now.');
  await zainab.member.act('people.setBlocked', { userId: ali.member.id, isBlocked: false });

  await zainab.tap('Back');
  await zainab.openSettings();
  await zainab.tap(/Who can reach you/);
  await zainab.tap(/Who can call.*Everyone/);
  await choosePill(zainab, 'Nobody');
  await expect(zainab.page.getByRole('dialog')).toHaveCount(0);
  await aliIsTold('This person cannot be reached right now.');
  await expect(callViewOn(zainab)).toHaveCount(0);
  expect(await endingsOf(ali)).toEqual(['ended: hung-up']);
});
