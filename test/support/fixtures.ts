// The server side of a test: throw-away members, their money and their chats.
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'es-toolkit';
import { directChatId } from '@domain/chats/conversation';
import { collections, paths } from '@domain/paths';
import { appointAgent } from '@functions/admin/roles';
import { createServer } from '@functions/platform/server';
import {
  act,
  adminContextOf,
  cashIn,
  enrol,
  must,
  turnOnTwoFactor,
  writeHistory,
  writeReadMark,
} from '../../dev/samples/builders';
import { devAdapters } from '../../dev/server/devAdapters';
import { emulatorEnvironment, portsFromEnvironment } from '../../dev/stack/environment';

export const PIN = '482913';
export const ports = portsFromEnvironment();
// Whoever runs the tests, they can only ever reach the emulators.
Object.assign(process.env, emulatorEnvironment(ports));
export const server = createServer(devAdapters(ports));
export const { db } = server;

/** The server with its clock stopped at `now`. */
export const serverAt = (now) => ({ ...server, now: () => now });

export const newNumber = () => `+96477${randomInt(10_000_000, 99_999_999)}`;
export const newUsername = () => `t_${randomUUID().slice(0, 8)}`;
export const yearsAgo = (years) => `${new Date().getFullYear() - years}-01-01`;

export const CASH_POINT = {
  name: 'Test agent',
  address: 'Al-Ashar',
  governorate: 'basra',
  lat: 30.5,
  lng: 47.8,
  hours: { opensMinute: 540, closesMinute: 1260, closedWeekdays: [5] },
};

const getAgent = once(async () => {
  const { id, pin } = await newMember({ displayName: 'Test agent', pin: PIN });
  must(await appointAgent(adminContextOf(server), id, CASH_POINT));
  await turnOnTwoFactor(server, id);
  return { agentId: id, pin };
});

export async function fund(userId, amountIqd) {
  for (let owed = amountIqd; owed > 0; owed -= 1_000_000) {
    await cashIn(server, await getAgent(), userId, Math.min(owed, 1_000_000));
  }
}

export async function givePin(project, userId, pin = PIN) {
  // Set for tests, whose PINs would take minutes to hash, and never for the benchmark.
  const pinCost = globalThis.CHEAP_PIN_COST;
  if (pinCost) await project.db.doc(paths.pinRecord(userId)).update({ pinCost });
  must(await act(project, userId, 'account.createPin', { pin }));
}

export async function newMemberOf(project, overrides = {}) {
  const { pin, ...details } = {
    displayName: 'Test member',
    username: newUsername(),
    phone: newNumber(),
    birthDate: yearsAgo(30),
    pin: PIN,
    ...overrides,
  };
  const id = await enrol(project, details);
  if (pin) await givePin(project, id, pin);
  return { ...details, pin, id, act: (action, input, on = project) => act(on, id, action, input) };
}

/** A member with money also gets `PIN`, unless `pin` says otherwise. */
export async function newMember({ balanceIqd = 0, ...overrides } = {}) {
  const member = await newMemberOf(server, { pin: balanceIqd > 0 ? PIN : undefined, ...overrides });
  await fund(member.id, balanceIqd);
  return member;
}

export const read = async (path) => (await db.doc(path).get()).data();
export const balanceOf = async ({ id }) => (await read(paths.wallet(id))).balanceIqd;

export async function ledgerOf({ id }) {
  const { docs } = await db.collection(collections.ledger(paths.wallet(id))).get();
  return docs.map((entry) => entry.data()).sort((a, b) => a.createdAt - b.createdAt);
}

export const suspend = ({ id }, until = null) =>
  db.doc(paths.account(id)).update({ suspension: { until } });

/** Both have added each other. */
export async function newChat(one, other) {
  must(await one.act('chats.startDirect', { userId: other.id }));
  must(await other.act('people.setContact', { userId: one.id, isContact: true }));
  return directChatId(one.id, other.id);
}

/** Writes "m1" to "m<count>", ending now. */
export async function writeNumbered(
  chatId,
  sender,
  count,
  { gapMs = 1, readBy = [], padding = '' } = {},
) {
  const endsAt = Date.now();
  const messages = Array.from({ length: count }, (_, index) => ({
    senderId: sender.id,
    text: `m${index + 1}${padding}`,
    at: endsAt - (count - index) * gapMs,
  }));
  await writeHistory(server, chatId, messages);
  for (const { id } of readBy) await writeReadMark(server, chatId, id, endsAt);
}

export async function textsOnServer(chatId) {
  const { docs } = await db
    .collection(collections.messages(chatId))
    .orderBy('createdAt', 'desc')
    .get();
  return docs.map((message) => message.get('content.text')).reverse();
}

export async function codesSentTo(address) {
  const { codes } = await (await fetch(`http://127.0.0.1:${ports.devServer}/state`)).json();
  return codes.filter(({ to }) => to === address).map(({ code }) => code);
}

export const anotherCode = (code) => (code === '000000' ? '111111' : '000000');
