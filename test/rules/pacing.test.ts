// A member cannot flood others with messages, reactions or calls.
import { range } from 'es-toolkit';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { MAX_BURST, WRITE_INTERVAL_MS } from '@domain/pacing';
import { paths } from '@domain/paths';
import { MINUTE_MS } from '@domain/time';
import { callData } from '../support/callData';
import { CHAT, messageData } from '../support/chatData';
import { clientOf, isAllowed, pacingData, seed } from '../support/rules';

const REACTION = { conversationId: CHAT, userId: 'owner', emoji: '🌹', isCounted: false };
const WRITES = {
  calls: (id) => [paths.call(id), callData('owner', 'peer', { id })],
  messages: (id) => [paths.message(CHAT, `new-${id}`), messageData({ id: `new-${id}` })],
  reactions: (messageId) => [
    paths.reaction(CHAT, messageId, 'owner'),
    { ...REACTION, messageId, updatedAt: serverTimestamp() },
  ],
};

let db;
beforeEach(() => {
  db = clientOf('owner');
  return seed({
    [paths.message(CHAT, 'a')]: messageData(),
    [paths.message(CHAT, 'b')]: messageData(),
  });
});

function mayCommit(...writes) {
  const batch = writeBatch(db);
  for (const [path, data] of writes) batch.set(doc(db, path), data);
  return isAllowed(batch.commit());
}

function counted(kind, id, count) {
  const write = WRITES[kind](id);
  return [write, [paths.pacing('owner', kind), pacingData(write[0], count)]];
}

const seedCount = (kind, recentWrites, at) =>
  seed({ [paths.pacing('owner', kind)]: { recentWrites, updatedAt: new Date(at) } });

test.each(Object.keys(WRITES))('each of the %s needs a count of its own', async (kind) => {
  expect([
    await mayCommit(WRITES[kind]('a')),
    await mayCommit(...counted(kind, 'a', 1), WRITES[kind]('b')),
    await mayCommit(...counted(kind, 'a', 0)),
    await mayCommit(...counted(kind, 'a', 1)),
    await mayCommit(WRITES[kind]('b')),
  ]).toEqual([false, false, false, true, false]);
});

test('a count is not used twice for one reaction', async () => {
  expect(await mayCommit(...counted('reactions', 'a', 1))).toBe(true);
  expect(await mayCommit(WRITES.reactions('a'))).toBe(false);
});

test('of a flood, only the burst passes', async () => {
  const allowed = await Promise.all(
    range(1, MAX_BURST + 6).map((count) => mayCommit(...counted('messages', count, count))),
  );
  expect(allowed).toEqual([...Array(MAX_BURST).fill(true), ...Array(5).fill(false)]);
});

test('a count falls only as time passes', async () => {
  // In the future, so that however slowly this runs, no time has passed.
  await seedCount('messages', MAX_BURST, Date.now() + MINUTE_MS);
  expect(await mayCommit(...counted('messages', 'a', MAX_BURST))).toBe(false);

  await seedCount('messages', MAX_BURST, Date.now() - 2 * WRITE_INTERVAL_MS);
  expect(await mayCommit(...counted('messages', 'a', 1))).toBe(false);
  expect(await mayCommit(...counted('messages', 'a', MAX_BURST - 1))).toBe(true);
});
