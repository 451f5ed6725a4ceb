// One person's line to the back end, which a test can break in the ways that real networks do.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const SOCKS_NO_AUTHENTICATION = Buffer.from([5, 0]);
const SOCKS_CONNECTED = Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]);

const occurrences = (data, marker) => String(data).split(marker).length - 1;

export function createLine() {
  const sockets = new Set();
  const listeners = [];
  const documents = { read: 0, written: 0 };
  let state = 'up';

  // Whatever host is asked for, the far end is always this machine.
  function carry(near, port, isBreakable) {
    if (isBreakable && state === 'down') return near.destroy();
    const far = connect({ port, host: '127.0.0.1', noDelay: true });
    near.on('data', (data) => (!isBreakable || state !== 'silent') && far.write(data));
    far.on('data', (data) => (!isBreakable || state === 'up') && near.write(data));
    near.on('data', (data) => (documents.written += occurrences(data, '%22update%22')));
    far.on('data', (data) => (documents.read += occurrences(data, '"documentChange"')));
    far.on('error', () => near.destroy()).on('close', () => state === 'up' && near.end());
    near.on('close', () => far.destroy());
    if (isBreakable) sockets.add(near);
  }

  async function listen(onSocket) {
    const listener = createServer({ noDelay: true }, (near) => {
      near.on('error', () => near.destroy());
      onSocket(near);
    }).listen(0, '127.0.0.1');
    listeners.push(listener);
    await once(listener, 'listening');
    return listener.address().port;
  }

  /** `silent` swallows everything. `one-way` lets requests through and loses the replies. */
  function set(next: 'up' | 'down' | 'silent' | 'one-way') {
    state = next;
    if (next !== 'up' && next !== 'down') return;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  return {
    set,
    /** How many documents a browser has read and written, counted on Firestore's web channel. */
    documents,
    /** Resolves to a port that leads to `port`. */
    forward: (port) => listen((near) => carry(near, port, true)),
    /** Resolves to the port of a SOCKS proxy. The app's own files always load, as on a phone. */
    proxy: (ports) =>
      listen((near) =>
        near.once('data', () => {
          near.write(SOCKS_NO_AUTHENTICATION);
          near.once('data', (request) => {
            const port = request.readUInt16BE(request.length - 2);
            if (!Object.values(ports).includes(port)) return near.destroy();
            near.write(SOCKS_CONNECTED);
            carry(near, port, port !== ports.app);
          });
        }),
      ),
    close() {
      set('down');
      for (const listener of listeners) listener.close();
    },
  };
}
