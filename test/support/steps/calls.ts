import { expect } from '@playwright/test';
import { collections } from '@domain/paths';
import { db, newChat, writeNumbered } from '../fixtures';
import { openChat } from './chats';

export const WITH_DEVICES = { permissions: ['camera', 'microphone'] };

// Runs in the page. It keeps WebRTC on loopback, and lets a test see the devices and skip a wait.
function installProbe() {
  if (location.protocol === 'about:') return;
  const probe = (window.probe = {
    connections: [],
    tracks: [],
    timers: new Map(),
    route: { iceServers: [] },
  });
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor({ iceServers = [], ...configuration } = {}) {
      const { turnUrl, ...route } = probe.route;
      const relays = iceServers
        .filter(({ credential }) => credential)
        .map((server) => ({ ...server, urls: turnUrl }));
      super({ ...configuration, iceServers: relays, ...route });
      probe.connections.push(this);
    }
    async addIceCandidate(found) {
      if (found.candidate.split(' ')[4] === '127.0.0.1') await super.addIceCandidate(found);
    }
  };

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const stream = await getUserMedia(wanted);
    probe.tracks.push(...stream.getTracks());
    return stream;
  };

  const { setTimeout: set, clearTimeout: clear } = window;
  window.setTimeout = (task, delayMs, ...rest) => {
    const id = set(task, delayMs, ...rest);
    if (delayMs >= 10_000) probe.timers.set(id, { task, delayMs, dueAt: Date.now() + delayMs });
    return id;
  };
  window.clearTimeout = (id) => {
    probe.timers.delete(id);
    clear(id);
  };

  probe.received = async (connection = probe.connections.at(-1)) => {
    const stats = [...((await connection?.getStats())?.values() ?? [])];
    const inbound = (kind) => stats.find((one) => one.type === 'inbound-rtp' && one.kind === kind);
    const byId = (id) => stats.find((one) => one.id === id);
    const transport = stats.find(({ type }) => type === 'transport');
    return {
      frames: inbound('video')?.framesDecoded ?? 0,
      energy: inbound('audio')?.totalAudioEnergy ?? 0,
      packets: inbound('audio')?.packetsReceived ?? 0,
      seconds: inbound('audio')?.totalSamplesDuration ?? 0,
      road: byId(byId(transport?.selectedCandidatePairId)?.localCandidateId)?.candidateType,
      iceName: connection?.remoteDescription?.sdp.match(/ice-ufrag:(\S+)/)[1],
    };
  };
}

export async function withProbe(phone) {
  await phone.page.addInitScript(installProbe);
  await phone.page.evaluate(installProbe);
  return phone;
}

/** Each has their chat with the other open. */
export async function twoCallers(newPerson, options = {}) {
  const [ali, zainab] = await Promise.all(
    ['Ali', 'Zainab'].map((displayName) =>
      newPerson({ displayName }, { ...WITH_DEVICES, ...options }).then(withProbe),
    ),
  );
  await writeNumbered(await newChat(ali.member, zainab.member), ali.member, 1);
  await Promise.all([openChat(ali, zainab.member), openChat(zainab, ali.member)]);
  return [ali, zainab];
}

export const callViewOn = ({ page }) => page.getByTestId('call');
export const expectCallView = (phone, words) => expect(callViewOn(phone)).toContainText(words);
export const expectTalking = (...phones) =>
  Promise.all(phones.map(({ page }) => expect(page.getByRole('timer')).toBeVisible()));
export const flip = ({ page }, name) => page.getByRole('switch', { name, exact: true }).click();
export const received = ({ page }) => page.evaluate(() => probe.received());
export const setRoute = ({ page }, route) =>
  page.evaluate((chosen) => void (probe.route = chosen), route);

export async function expectMore(phone, ...measures) {
  const before = await received(phone);
  // Well above the comfort noise of a muted line.
  const steps = { frames: 3, energy: 0.001 };
  for (const measure of measures) {
    await expect
      .poll(async () => (await received(phone))[measure], { intervals: [100] })
      .toBeGreaterThan(before[measure] + steps[measure]);
  }
}

/** Fires the app's pending timers of exactly this length. */
export const skipWait = ({ page }, lengthMs) =>
  page.evaluate((wanted) => {
    for (const [id, { task, delayMs, dueAt }] of [...probe.timers]) {
      if (delayMs !== wanted || dueAt < Date.now()) continue;
      clearTimeout(id);
      task();
    }
  }, lengthMs);

export const expectReleased = (...phones) =>
  Promise.all(
    phones.map(async (phone) => {
      const countOpen = () =>
        probe.tracks.filter(({ readyState }) => readyState === 'live').length +
        probe.connections.filter(({ signalingState }) => signalingState !== 'closed').length;
      await expect.poll(() => phone.page.evaluate(countOpen)).toBe(0);
      // The last words close by themselves, maybe before this does.
      await callViewOn(phone)
        .getByRole('button', { name: 'Close' })
        .evaluateAll((found) => found[0]?.click());
      await expect(callViewOn(phone)).toHaveCount(0);
    }),
  );

async function callsOf({ member }) {
  const mine = db
    .collection(collections.calls)
    .where('participantIds', 'array-contains', member.id);
  return (await mine.orderBy('createdAt', 'desc').get()).docs;
}

export async function sidesOf(phone) {
  const found = (await callsOf(phone)).map(({ ref }) => ref.collection('sides').get());
  return (await Promise.all(found)).flatMap(({ docs }) => docs.map((side) => side.data()));
}

/** Oldest first, once all their signalling has been swept. */
export async function endingsOf(phone) {
  await expect.poll(() => sidesOf(phone)).toEqual([]);
  const calls = (await callsOf(phone)).map((call) => call.data());
  return calls.map(({ state, ending }) => `${state}: ${ending}`).reverse();
}
