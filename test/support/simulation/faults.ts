// What can befall someone while they send and pay. Each fault is over when it resolves.
import { setTimeout as wait } from 'node:timers/promises';
import { directChatId } from '@domain/chats/conversation';
import { DAY_MS } from '@domain/time';
import { MAX_COMMIT_DELAY_MS } from '@/services/core/syncCursor';
import { until } from '../eventually';
import { KILLS } from './kills';

async function restartIf(isWanted, person, proxyState) {
  if (!isWanted) return;
  person.kill();
  person.phone.proxy.set(proxyState);
  await person.relaunch();
}

const brokenProxy =
  (state, { isLong = false } = {}) =>
  async (person, { startsAfterMs, lastsMs, restarts, othersGoOn }) => {
    const trying = person.tryTasks();
    if (!isLong) await wait(startsAfterMs);
    person.phone.proxy.set(state);
    await wait(lastsMs);
    if (isLong) await othersGoOn();
    await restartIf(restarts, person, state);
    person.phone.goOnline();
    await trying;
  };

const fullStorage =
  (roomOf) =>
  async (person, { lastsMs, restarts }) => {
    const { storage } = person.phone.device;
    const { totalBytes } = storage;
    storage.totalBytes = roomOf(storage);
    await person.tryTasks();
    await wait(lastsMs);
    await restartIf(restarts, person, 'up');
    storage.totalBytes = totalBytes;
  };

// Every reply from a function puts the clock right, so the messages go before any payment.
const wrongClock = (byMs) => async (person) => {
  const { host, phone } = person;
  await phone.synced();
  phone.app.clock.correct(Date.now() + byMs, Date.now());
  host.carry = (deliver, action) =>
    action === 'wallet.transfer' ? wait(1000).then(deliver) : deliver();
  phone.goOnline();
  await person.tryTasks();
  host.repair();
};

// The deletions come first, so that more than a window of changes and a whole overlap bury them.
async function longAbsence(person, { neighbour, busyGroupIds, restarts, lastsMs }) {
  const chatIds = [directChatId(person.id, neighbour.id), ...busyGroupIds];
  const regrets = await Promise.all(chatIds.map((chatId) => neighbour.say(chatId)));
  await until(
    () => regrets.every(([id]) => JSON.stringify(person.phone.chats).includes(id)),
    5000,
  ).catch(() => {});
  for (const phone of person.phones) phone.goOffline();
  await person.tryTasks();
  for (const [index, chatId] of chatIds.entries()) {
    await neighbour.deleteForAll(chatId, regrets[index][0]);
    // Some chats miss few enough to be fetched, and the others get a gap.
    await neighbour.say(chatId, (lastsMs + index) % 3 === 0 ? 3 : 26);
  }
  await wait(MAX_COMMIT_DELAY_MS + lastsMs);
  await Promise.all(chatIds.map((chatId) => neighbour.say(chatId)));
  await restartIf(restarts, person, 'down');
  for (const phone of person.phones) phone.goOnline();
}

export const LONG_ABSENCE = 'a long absence, with deletions';

export const FAULTS = {
  [LONG_ABSENCE]: longAbsence,
  async 'airplane mode'(person, { lastsMs, restarts }) {
    person.phone.goOffline();
    await person.tryTasks();
    await wait(lastsMs);
    await restartIf(restarts, person, 'down');
    person.phone.goOnline();
  },
  'a cut': brokenProxy('down'),
  'a line that carries nothing': brokenProxy('silent'),
  'lost replies': brokenProxy('one-way'),
  'lost replies while the others talk on': brokenProxy('one-way', { isLong: true }),

  async 'each request arrives twice'(person) {
    person.host.carry = async (deliver) => (await Promise.all([deliver(), deliver()]))[1];
    await person.finishTasks();
    person.host.repair();
  },
  async 'a request arrives again after its reply was lost'(person) {
    person.host.carry = (deliver) => deliver().then(deliver);
    await person.finishTasks();
    person.host.repair();
  },
  async 'a payment arrives after it was given up'(person) {
    let deliverLate;
    person.host.carry = async (deliver, action) => {
      if (deliverLate || action !== 'wallet.transfer') return deliver();
      deliverLate = deliver;
    };
    await person.finishTasks();
    await deliverLate();
    person.host.repair();
  },

  'storage that has just filled': fullStorage((storage) => storage.usedBytes()),
  'storage that takes nothing': fullStorage(() => 0),

  'a clock two days slow': wrongClock(-2 * DAY_MS),
  'a clock years slow': wrongClock(-9000 * DAY_MS),
  'a clock weeks fast': wrongClock(45 * DAY_MS),

  ...KILLS,
};
