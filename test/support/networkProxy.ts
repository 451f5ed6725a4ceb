// One person's proxy to the back end, which a test can break in the ways that real networks do.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { FIRST_PROBE_ID } from '../../dev/listening/listenWorkaround';
import { createGrpcRelay } from './grpcRelay';
import { createSlowWay } from './slowLink';

const TIMER_SLACK_MS = 10;
const HTTP2_PREFACE = 'PRI * HTTP/2';
const SOCKS_NO_AUTHENTICATION = Buffer.from([5, 0]);
const SOCKS_CONNECTED = Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]);
const TARGET_OF_DOCUMENT = /\},\s*"targetIds":\s*\[\s*(\d+)/g;

const atOnce = (_bytes, deliver) => deliver();
const occurrences = (data, marker) => String(data).split(marker).length - 1;
// Firestore would not need the emulator workaround's probes, so what they are sent is not a read.
const sentToProbes = (data) =>
  [...String(data).matchAll(TARGET_OF_DOCUMENT)].filter(([, id]) => id >= FIRST_PROBE_ID).length;

export function createNetworkProxy() {
  const sockets = new Set();
  const listeners = [];
  const documents = { read: 0, written: 0 };
  const uplink = { sentBytes: 0, bytesPerMs: Infinity };
  const grpc = { listenLagMs: 0, writeLagMs: 0, documentsRead: 0, writeCount: 0 };
  let state = 'up';
  let uplinkFreeAt = 0;
  let plannedCut = null;
  let slowWays = null;

  // All connections share the one uplink.
  function meter(near, { length }) {
    uplink.sentBytes += length;
    if (uplink.sentBytes >= plannedCut?.atBytes) {
      plannedCut.resolve(set('down'));
      plannedCut = null;
    }
    uplinkFreeAt =
      Math.max(uplinkFreeAt, performance.now() - TIMER_SLACK_MS) + length / uplink.bytesPerMs;
    if (uplinkFreeAt <= performance.now()) return;
    near.pause();
    setTimeout(() => near.resume(), uplinkFreeAt - performance.now());
  }

  // Whatever host is asked for, the far end is always this machine.
  function carry(near, port, isBreakable) {
    if (isBreakable && state === 'down') return near.destroy();
    const far = connect({ port, host: '127.0.0.1', noDelay: true });
    const pass = (way, bytes, deliver) =>
      ((isBreakable && slowWays?.[way]) || atOnce)(bytes, deliver);
    near.on('data', (data) => {
      if (!isBreakable || state !== 'silent') pass('up', data.length, () => far.write(data));
    });
    far.on('data', (data) => {
      if (!isBreakable || state === 'up') pass('down', data.length, () => near.write(data));
    });
    near.on('data', (data) => (documents.written += occurrences(data, '%22update%22')));
    far.on('data', (data) => {
      if (isBreakable) documents.read += occurrences(data, '"documentChange"') - sentToProbes(data);
    });
    near.on('data', (data) => meter(near, data));
    far
      .on('error', () => near.destroy())
      .on('close', () => (!isBreakable || state === 'up') && pass('down', 0, () => near.end()));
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
    /** Set `bytesPerMs` to slow it down. */
    uplink,
    /** Slows it both ways, for good. */
    slowTo: (link) => (slowWays ??= { up: createSlowWay(link), down: createSlowWay(link) }),
    /** Goes down, and resolves, once this much more has been sent. */
    cutAfter: (bytes) =>
      new Promise((resolve) => (plannedCut = { atBytes: uplink.sentBytes + bytes, resolve })),
    /** How many documents a browser has read and written, counted on Firestore's web channel. */
    documents,
    /**
     * Outside a browser: how long Firestore's replies are held back, and what it has read.
     * Give it a map of `answers` to have each stream's results counted.
     */
    grpc,
    /** Resolves to a port that leads to `port`. */
    forward: (port) => listen((near) => carry(near, port, true)),
    /** The same, for Firestore as it is spoken outside a browser. */
    forwardGrpc(port) {
      const relay = createGrpcRelay(port, {
        passesRequests: () => state !== 'silent',
        passesReplies: () => state === 'up',
        grpc,
      });
      return listen((near) => {
        if (state === 'down') return near.destroy();
        sockets.add(near);
        near.once('data', (opening) => {
          near.pause().unshift(opening);
          // The emulator's own REST API shares the port.
          if (String(opening).startsWith(HTTP2_PREFACE)) relay.accept(near);
          else carry(near.resume(), port, true);
        });
      });
    },
    /** Resolves to the port of a SOCKS proxy. The app's own files always load, as on a phone. */
    listenAsSocks: (ports) =>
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
