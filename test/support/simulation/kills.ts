// Kills the app at one step of a message or a payment. A trap is set on a person, calls `spring` at
// its step, and returns a function that takes it away.
import { mapKeys, mapValues } from 'es-toolkit';
import { paths } from '@domain/paths';
import { until } from '../eventually';

const onStorage = (method, pattern, when) => (person, spring) => {
  const { storage } = person.phone.device;
  const real = storage[method];
  storage[method] = async (rows) => {
    const isTheStep = rows.some((row) => pattern.test(String(row)));
    if (isTheStep && when === 'before') return spring();
    await real(rows);
    if (isTheStep) spring();
  };
  return () => (storage[method] = real);
};

const around = (step, method, pattern) => ({
  [`before ${step}`]: onStorage(method, pattern, 'before'),
  [`after ${step}`]: onStorage(method, pattern, 'after'),
});

const onOutbox = (isTheStep) => (person, spring) =>
  person.phone.member.chats.store.subscribe(({ outbox }, before) => {
    if (isTheStep(outbox, before.outbox)) spring();
  });

function onUnheardCommit(person, spring, { db }) {
  const { phone } = person;
  const remove = onStorage(
    'multiSet',
    /outbox.*"firstTriedAt":\d/,
    'after',
  )(person, () => {
    remove();
    phone.proxy.set('one-way');
    const tried = phone.chats.outbox.filter(({ firstTriedAt }) => firstTriedAt !== null);
    const { conversationId, id } = tried.at(-1);
    const message = db.doc(paths.message(conversationId, id));
    // A stream that was still opening waits for a reply, so then nothing commits.
    until(async () => (await message.get()).exists, 3000).then(spring, spring);
  });
  return remove;
}

const onTransfer = (carry) => (person, spring) => {
  person.host.carry = (deliver, action) =>
    action === 'wallet.transfer' ? carry(deliver, spring) : deliver();
  return person.host.repair;
};

const countUnsent = (outbox) => outbox.filter(({ stage }) => stage !== 'sent').length;

const TRAPS = {
  ...around('a message is saved', 'multiSet', /outbox.*"firstTriedAt":null/),
  ...around('its first try is noted', 'multiSet', /outbox.*"firstTriedAt":\d/),
  'as its write commits': onUnheardCommit,
  'as its write is confirmed': onOutbox((now, before) => countUnsent(now) < countUnsent(before)),
  ...around('the history is saved', 'multiSet', /cache\/history\//),
  ...around('a bookmark is saved', 'multiSet', /cache\/bookmarks\/(messages|groupMessages)/),
  ...around('a message leaves the durable store', 'multiRemove', /vault\/outbox\//),
  ...around('a payment is saved', 'multiSet', /vault\/payments\//),
  'as a payment reaches the server': onTransfer((deliver, spring) => {
    spring();
    return deliver();
  }),
  'as a payment commits': onTransfer((deliver, spring) => deliver().finally(spring)),
  ...around('a payment leaves the durable store', 'multiRemove', /vault\/payments\//),
};

const killedBy =
  (trap) =>
  async (person, { project }) => {
    const remove = trap(person, person.kill, project);
    await person.finishTasks();
    await until(() => !person.isAlive);
    remove();
    person.phone.proxy.set('up');
    await person.relaunch();
  };

export const KILLS = mapKeys(mapValues(TRAPS, killedBy), (_, step) => `killed ${step}`);
