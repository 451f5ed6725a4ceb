// The outbox's counting of attempts, with a scripted message writer and a fake clock.
import { DONE, refuse } from '@domain/result';
import { createOutbox } from '@/services/chats/outbox';
import { createOutboxQueue } from '@/services/chats/outboxQueue';
import { createScope } from '@/services/core/scope';
import { createCache } from '@/services/storage/cache';
import { createDurableStore } from '@/services/storage/durableStore';
import { openRows } from '@/services/storage/rows';
import { createChatsStore } from '@/stores/chatsStore';
import { createMemoryDevice } from '../../support/memoryDevice';

jest.useFakeTimers();

const passMinutes = (minutes) => jest.advanceTimersByTimeAsync(minutes * 60_000);

function outboxWith(writeMessage, { keepsDropping = false, deliverFile } = {}) {
  const device = createMemoryDevice();
  const scope = createScope(device.reportError);
  const cache = createCache(device.storage, 'cache/', scope);
  const context = {
    cache,
    device,
    scope,
    clock: Date,
    mutations: { define() {} },
    durableStore: createDurableStore(openRows(device.storage, 'vault/'), cache, scope),
    connection: {
      whenOnline: async () => {},
      watchForDrop: () => () => keepsDropping,
      reconnect() {},
    },
  };
  const queue = createOutboxQueue(context, createChatsStore());
  const outbox = createOutbox(context, queue, writeMessage, deliverFile);
  const send = () => outbox.send('chat', { kind: 'text', text: 'hi' });
  return { device, outbox, send, entry: () => queue.entries()[0] };
}

test('three failed attempts make a message failed, and a retry starts again', async () => {
  const writeMessage = jest.fn(async () => refuse('unreachable'));
  const { outbox, send, entry } = outboxWith(writeMessage);
  await send();
  await passMinutes(5);
  expect([writeMessage.mock.calls.length, entry().stage]).toEqual([3, 'failed']);

  writeMessage.mockResolvedValueOnce(refuse('unreachable')).mockResolvedValueOnce(DONE);
  outbox.retry(entry().id);
  await passMinutes(5);
  expect([writeMessage.mock.calls.length, entry().stage]).toEqual([5, 'sent']);
});

test('a server fault keeps its name, and is tried again later and at uneven times', async () => {
  const spans = [];
  for (let run = 0; run < 5; run += 1) {
    const times = [];
    const { send, entry } = outboxWith(
      async () => times.push(Date.now()) && refuse('server-fault'),
    );
    await send();
    await passMinutes(5);
    expect(entry()).toMatchObject({ stage: 'failed', failure: 'server-fault' });
    spans.push(times[2] - times[0]);
  }
  expect(Math.min(...spans)).toBeGreaterThan(7000);
  expect(new Set(spans).size).toBeGreaterThan(1);
});

test('an unanswered write is not repeated, and landing late repairs "failed"', async () => {
  let land;
  const writeMessage = jest.fn(() => new Promise((resolve) => (land = resolve)));
  const { send, entry } = outboxWith(writeMessage);
  await send();
  await passMinutes(5);
  expect([writeMessage.mock.calls.length, entry().stage]).toEqual([1, 'failed']);
  land(DONE);
  await passMinutes(0);
  expect(entry()).toMatchObject({ stage: 'sent', failure: null });
});

test('an attempt during which the connection dropped is not counted', async () => {
  const { send, entry } = outboxWith(() => new Promise(() => {}), { keepsDropping: true });
  await send();
  await passMinutes(60);
  expect(entry()).toMatchObject({ stage: 'queued', attempts: 0 });
});

test('a message that the device cannot save is handed back, not sent', async () => {
  const writeMessage = jest.fn();
  const { device, send, entry } = outboxWith(writeMessage);
  device.storage.totalBytes = 0;
  expect((await send()).reason).toBe('storage-full');
  await passMinutes(1);
  expect([entry(), writeMessage.mock.calls]).toEqual([undefined, []]);
});

test('an upload that gets further each time is never failed', async () => {
  const photo = { kind: 'image', mediaKey: 'local_1.jpg' };
  const answers = [false, false, true, false, false, true, true].map((hasAdvanced) =>
    refuse('unreachable', { hasAdvanced }),
  );
  const deliverFile = async () => answers.shift() ?? { ok: true, value: photo };
  const { outbox, entry } = outboxWith(async () => DONE, { deliverFile });
  await outbox.send('chat', photo);
  await passMinutes(5);
  expect([answers, entry().stage]).toEqual([[], 'sent']);
});
