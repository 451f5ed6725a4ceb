// Someone with a phone, messages to send and payments to make. They believe only what the app tells them: they type a
// message again if it was not taken, and pay again if it says that they have not paid.
import { setTimeout as wait } from 'node:timers/promises';
import { compact, range } from 'es-toolkit';
import { eventually } from '../eventually';
import { launchPhone } from '../launchPhone';
import { createMemoryDevice } from '../memoryDevice';
import { PIN } from '../fixtures';
import { startFunctionsHost } from './functionsHost';

const GLANCE_MS = 500;

export async function startPerson(project, member, { hasTablet = false } = {}) {
  const host = await startFunctionsHost(project);
  const route = { projectId: project.projectId, functionsPort: host.port };
  const phones = await Promise.all(
    range(hasTablet ? 2 : 1).map(() => launchPhone(member, createMemoryDevice(), route)),
  );
  await Promise.all(phones.map((one) => one.synced()));
  const [phone] = phones;
  const todo = { messages: [], payments: [] };
  let announceDeath;
  let death = new Promise((resolve) => (announceDeath = resolve));
  const unlessKilled = (work) => Promise.race([work, death]);

  function readReceipt() {
    const outcome = phone.wallet.payment?.outcome;
    if (outcome?.ok && outcome.value.note === todo.payments[0]?.note)
      person.paid.push(todo.payments.shift());
    phone.member.wallet.payments.acknowledge();
  }

  async function sendMessages() {
    while (todo.messages.length > 0 && person.isAlive) {
      const { chatId, text, pauseMs } = todo.messages[0];
      if (!(await unlessKilled(phone.send(chatId, text)))?.ok) return;
      person.sent.push(todo.messages.shift());
      await wait(pauseMs);
    }
  }

  async function makePayments() {
    while (todo.payments.length > 0 && person.isAlive) {
      if (!(await unlessKilled(phone.member.wallet.transfer(todo.payments[0], PIN)))?.ok) return;
      readReceipt();
    }
  }

  function retryFailed() {
    for (const { id, content, failure } of phone.chats.outbox.filter((entry) => entry.failure)) {
      person.failures.set(content.text, failure);
      phone.member.chats.outbox.retry(id);
    }
  }

  const waitingFor = () =>
    compact([
      ...phone.chats.outbox.filter(({ stage }) => stage !== 'sent'),
      ...todo.messages,
      ...todo.payments,
      phone.wallet.payment,
    ]);

  const person = {
    id: member.id,
    phone,
    /** A second device only reads. */
    phones,
    host,
    isAlive: true,
    sent: [],
    paid: [],
    /** Why each message that showed as failed did, by its text. */
    failures: new Map(),
    /** The messages that have been on one of their screens. */
    seenIds: new Set(),
    /** Opens a chat, and sees what it shows as far as a few rows past the last one read. */
    async glanceAt(chatId, rowCount) {
      const device = phones[rowCount % phones.length];
      const { timeline } = device.member.chats;
      const close = timeline.open(chatId);
      await wait(GLANCE_MS);
      const { messages } = device.runOf(chatId);
      const readUpTo = device.chats.summaries[chatId]?.myMarks.readUpTo;
      const seen = messages.slice(
        0,
        messages.findLastIndex(({ createdAt }) => createdAt <= readUpTo) + 1 + rowCount,
      );
      // A mark is a time, so it covers every message of that moment.
      const upTo = seen.at(-1)?.createdAt ?? 0;
      for (const { id, createdAt } of messages) if (createdAt <= upTo) person.seenIds.add(id);
      timeline.markSeen(chatId, upTo);
      close();
    },
    takeOn({ messages, payments }) {
      todo.messages.push(...messages);
      todo.payments.push(...payments);
    },
    /** Goes as far as the app lets them for now. */
    tryTasks: () => Promise.all([sendMessages(), makePayments()]),
    /** Resolves early if the app is killed, and rejects once they have long got no further. */
    async finishTasks() {
      while (person.isAlive && waitingFor().length > 0) {
        const before = waitingFor().length;
        await eventually(async () => {
          if (!person.isAlive) return;
          readReceipt();
          retryFailed();
          await person.tryTasks();
          if (waitingFor().length >= before)
            throw new Error(`Still waiting for ${JSON.stringify(waitingFor()[0])}`);
        });
      }
    },
    kill() {
      person.isAlive = false;
      announceDeath();
      phone.proxy.set('down');
      phone.kill();
    },
    async relaunch() {
      await phone.launch();
      death = new Promise((resolve) => (announceDeath = resolve));
      person.isAlive = true;
      // Killed as they tapped Send, they look whether the message is there.
      if (phone.chats.outbox.some(({ content }) => content.text === todo.messages[0]?.text))
        person.sent.push(todo.messages.shift());
    },
  };
  return person;
}
