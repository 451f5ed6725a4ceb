// Carries Firestore's gRPC calls stream by stream, so that a cut link ends none of them abruptly.
import { randomUUID } from 'node:crypto';
import { connect, createServer } from 'node:http2';
import { setTimeout as sleep } from 'node:timers/promises';
import { once } from 'es-toolkit';
import { createListenRelay } from './listenRelay';

const ignore = () => {};

/** Bare, the app hears the emulator's own listen stream, with none of its faults made up for. */
export const listenStream = { isBare: false };

/** Names the stream in its token, which the emulator takes unsigned, so that the rules can log it. */
function withStreamId(headers, streamId) {
  const [scheme, claims] = headers.authorization.split('.');
  const named = JSON.stringify({ ...JSON.parse(Buffer.from(claims, 'base64url')), streamId });
  return { ...headers, authorization: `${scheme}.${Buffer.from(named).toString('base64url')}.` };
}

export function createGrpcRelay(port, { passesRequests, passesReplies, grpc }) {
  let upstream;

  function reachEmulator() {
    if (!upstream || upstream.closed || upstream.destroyed) {
      upstream = connect(`http://127.0.0.1:${port}`).on('error', ignore);
      upstream.unref();
    }
    return upstream;
  }

  const server = createServer().on('stream', (near, headers) => {
    let trailers = {};
    const toNear = (pass) => (value?) =>
      passesReplies() && near.writable && !near.closed && pass(value);
    const respond = once((reply) =>
      near.respond(reply, 'grpc-status' in reply ? { endStream: true } : { waitForTrailers: true }),
    );
    const reply = toNear((data) => {
      respond({ 'content-type': 'application/grpc' });
      near.write(data);
    });

    // The lag may shorten meanwhile, and a stream's replies must not overtake each other.
    let lastReply = Promise.resolve();
    function afterLag(deliver) {
      lastReply = Promise.all([lastReply, sleep(grpc.writeLagMs)]).then(deliver);
    }

    function openStream(streamId) {
      if (!grpc.answers?.has(streamId)) grpc.answers?.set(streamId, 0);
      const stream = reachEmulator().request(
        grpc.answers ? withStreamId(headers, streamId) : headers,
      );
      return stream
        .on('response', toNear(respond))
        .on('trailers', (received) => (trailers = received))
        .on('end', () => afterLag(toNear(() => near.end())))
        .on(
          'close',
          toNear(() => stream.rstCode && near.close(stream.rstCode)),
        )
        .on('error', ignore);
    }

    const streamId = randomUUID();
    const far =
      headers[':path'].endsWith('/Listen') && !listenStream.isBare
        ? createListenRelay(openStream, reply, grpc)
        : openStream(streamId).on('data', (data) => afterLag(() => reply(data)));
    if (headers[':path'].endsWith('/RunAggregationQuery')) {
      grpc.documentsRead += 1;
      grpc.answers?.set(streamId, 1);
    }
    if (/\/(Write|Commit)$/.test(headers[':path']))
      near.on('data', (data) => (grpc.writeCount += Number(data.includes('/documents/'))));
    const hangUp = once(() => far.end());
    near
      .on('data', (data) => passesRequests() && far.write(data))
      .on('end', hangUp)
      .on('close', hangUp)
      .on('wantTrailers', () => near.sendTrailers(trailers))
      .on('error', ignore);
  });

  return { accept: (socket) => server.emit('connection', socket) };
}
