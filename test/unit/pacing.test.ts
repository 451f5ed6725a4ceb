// The real outbox and pacer on a fake clock, before a server that counts as the rules do.
import { range } from 'es-toolkit';
import { countAfterWrite, MAX_BURST, WRITE_INTERVAL_MS } from '@domain/pacing';
import { DONE, refuse, succeed } from '@domain/result';
import { createOutbox } from '@/services/chats/outbox';
import { createOutboxQueue } from '@/services/chats/outboxQueue';
import { createPacers } from '@/services/core/pacer';
import { withRetry } from '@/services/core/retry';
import { createScope } from '@/services/core/scope';
import { createChatsStore } from '@/stores/chatsStore';

const LATENCY_MS = 40;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([1, 50])('an outbox of 500 for %d chats slows down, and none fails', async (chats) => {
  const errors = [];
  const scope = createScope((error) => errors.push(error));
  const arrived = [];
  let stored = { recentWrites: 0, at: 0 };
  async function commit(fill) {
    const written = [];
    const batch = { set: (_, data) => (written.push(data), batch) };
    fill(batch);
    await scope.sleep(LATENCY_MS);
    const [{ recentWrites }, { content }] = written;
    if (recentWrites > MAX_BURST) return refuse('unexpected');
    if (recentWrites < countAfterWrite(stored.recentWrites, Date.now() - stored.at))
      return refuse('unexpected');
    stored = { recentWrites, at: Date.now() };
    arrived.push({ text: Number(content.text), at: Date.now() });
    await scope.sleep(LATENCY_MS);
    return DONE;
  }

  let ids = 0;
  const context = {
    userId: 'me',
    clock: { now: Date.now },
    connection: { whenOnline: async () => {}, watchForDrop: () => () => false },
    database: { commit, doc: String },
    device: { newId: () => String((ids += 1)) },
    durableStore: { table: () => ({ put: async () => DONE }) },
    mutations: { define: () => ({}) },
    scope,
  };
  const queue = createOutboxQueue(context, createChatsStore());
  const { messages } = createPacers(context);
  const outbox = createOutbox(context, queue, (message) =>
    messages(message.id, (batch) => batch.set(message.id, message)),
  );

  const startedAt = Date.now();
  for (const text of range(500))
    await outbox.send(`group-${text % chats}`, { kind: 'text', text: String(text) });
  await jest.advanceTimersByTimeAsync(600 * WRITE_INTERVAL_MS);

  expect(queue.entries().filter(({ stage, attempts }) => stage !== 'sent' || attempts)).toEqual([]);
  expect(arrived.map(({ text }) => text).filter((text) => text % chats === 0)).toEqual(
    range(0, 500, chats),
  );
  expect(arrived.at(-1).at - startedAt).toBeGreaterThan((500 - MAX_BURST) * WRITE_INTERVAL_MS);
  expect(errors).toEqual([]);
});

test('on a slow link, chats that are all denied each learn of it', async () => {
  const scope = createScope();
  let unanswered = 0;
  const database = {
    async commit() {
      unanswered += 1;
      await scope.sleep(3 * WRITE_INTERVAL_MS);
      unanswered -= 1;
      return refuse('not-allowed');
    },
    fetchDocument: () => scope.sleep(3 * WRITE_INTERVAL_MS).then(() => succeed(unanswered)),
    decode([pendingWrites]) {
      expect(pendingWrites).toBe(0);
      return [{ recentWrites: 1, writeId: 'an earlier run' }];
    },
  };
  const { messages } = createPacers({ userId: 'me', database, device: { newId: String } });
  const connection = { whenOnline: async () => {} };
  const answers = range(5).map(async (lane) => {
    await scope.sleep(lane * 400);
    return (await withRetry({ connection, scope }, () => messages('subject'))).reason;
  });
  await jest.advanceTimersByTimeAsync(40 * WRITE_INTERVAL_MS);
  expect(jest.getTimerCount()).toBe(0);
  expect(await Promise.all(answers)).toEqual(Array(5).fill('not-allowed'));
});
