import { once } from 'node:events';
import { createServer } from 'node:http';
import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { DONE, refuse } from '@domain/result';
import { createRequest } from '@/services/core/api';
import { withRetry } from '@/services/core/retry';
import { createScope } from '@/services/core/scope';
import { createPayments } from '@/services/wallet/payments';
import { createWalletStore } from '@/stores/walletStore';

const newContext = () => ({
  scope: createScope(jest.fn()),
  connection: { whenOnline: async () => {}, isOffline: () => false, reconnect: jest.fn() },
});

afterEach(() => jest.useRealTimers());

test.each([
  [
    'an error of the function',
    (reply) => reply.writeHead(500).end('{"error":{"status":"INTERNAL"}}'),
    'server-fault',
    1,
  ],
  ['an error page of its host', (reply) => reply.writeHead(503).end('<html>'), 'server-fault', 1],
  ['a cut connection', (reply) => reply.destroy(), 'unreachable', 0],
])('%s is named and reported as what it is', async (_, answer, reason, reports) => {
  const host = createServer((_request, reply) => answer(reply)).listen(0, '127.0.0.1');
  await once(host, 'listening');
  const functions = getFunctions(initializeApp({ projectId: 'demo-faults' }, _));
  connectFunctionsEmulator(functions, '127.0.0.1', host.address().port);
  const fault = jest.fn();

  const result = await createRequest(() => ({ functions }), {}, { fault })('chats.tellTime', {});
  host.close().closeAllConnections();
  expect([result.reason, fault.mock.calls.length]).toEqual([reason, reports]);
});

test('slow work, such as an upload, leaves the connection alone', async () => {
  jest.useFakeTimers();
  const context = newContext();
  const upload = withRetry(context, () => context.scope.sleep(300_000).then(() => DONE));
  await jest.advanceTimersByTimeAsync(300_000);
  expect([await upload, context.connection.reconnect.mock.calls]).toEqual([DONE, []]);
});

test('a payment that meets a server fault is in doubt, and is settled but never sent again', async () => {
  const store = createWalletStore();
  const outcome = refuse('payment-abandoned');
  const table = { put: async () => DONE, remove: jest.fn() };
  const payments = createPayments(
    {
      ...newContext(),
      clock: Date,
      device: { newId: () => 'key' },
      durableStore: { table: () => table },
      request: async () => ({ ok: true, value: { outcome } }),
    },
    store,
  );
  const submit = jest.fn(async () => refuse('server-fault'));
  expect(await payments.pay({ kind: 'transfer', amountIqd: 500 }, submit)).toEqual(DONE);
  await new Promise(setImmediate);
  expect([submit.mock.calls.length, store.getState().payment.outcome]).toEqual([1, outcome]);
});
