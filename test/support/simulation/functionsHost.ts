// Serves one person the real callables, from this process. The Functions emulator knows only one
// project, and a simulation needs books of its own.
import { once } from 'node:events';
import { createRequire } from 'node:module';
import express from 'express';
import { defineFunctions } from '@functions/defineFunctions';

// It has a line for every request, and a warning each time that the functions are defined again.
Object.assign(createRequire(__filename)('firebase-functions/logger'), { debug() {}, warn() {} });

export async function startFunctionsHost(project) {
  const identity = { buildServer: () => project };
  const callables = defineFunctions({ main: identity, files: identity });

  async function receive(request, response) {
    const { authorization } = request.headers;
    const deliver = () =>
      fetch(`http://127.0.0.1:${host.port}/${request.params.callable}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', authorization },
        body: JSON.stringify(request.body),
      }).then((reply) => reply.json());
    const reply = await host.carry(deliver, request.body.data.action);
    if (reply) response.json(reply);
    else request.socket.destroy();
  }

  const listener = express()
    .use(express.json({ verify: (request, _, bytes) => (request.rawBody = bytes) }))
    .post('/:project/:region/:callable', receive)
    .post('/:callable', (request, response) =>
      callables[request.params.callable](request, response),
    )
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const host = {
    port: listener.address().port,
    /** Replace it to delay, repeat or drop requests. Resolving to nothing loses the reply. */
    carry: undefined,
    repair: () => (host.carry = (deliver) => deliver()),
    close: () => listener.close().closeAllConnections(),
  };
  host.repair();
  return host;
}
