// Carries Firestore's gRPC calls stream by stream. The emulator fails anyone's commit that meets a
// listen stream as it closes, so such a stream is emptied of its targets and left open instead.
import { connect, createServer } from 'node:http2';
import { once } from 'es-toolkit';
import { parse } from 'protobufjs';

const FRAME_HEADER_BYTES = 5;
const ListenRequest = parse(`
  message Target { optional int32 id = 5; }
  message ListenRequest { optional string database = 1; optional Target add = 2; optional int32 remove = 3; }
`).root.lookupType('ListenRequest');

const ignore = () => {};

function frame(request) {
  const body = ListenRequest.encode(request).finish();
  const header = Buffer.alloc(FRAME_HEADER_BYTES);
  header.writeUInt32BE(body.length, 1);
  return Buffer.concat([header, body]);
}

/** The frames that remove each target which the frames in `sent` left in place. */
function removalsAfter(sent) {
  const removals = new Map();
  for (let start = 0; start < sent.length;) {
    const end = start + FRAME_HEADER_BYTES + sent.readUInt32BE(start + 1);
    const { database, add, remove } = ListenRequest.decode(
      sent.subarray(start + FRAME_HEADER_BYTES, end),
    );
    if (add) removals.set(add.id, frame({ database, remove: add.id }));
    else removals.delete(remove);
    start = end;
  }
  return Buffer.concat([...removals.values()]);
}

export function createGrpcRelay(port, { passesRequests, passesReplies }) {
  const upstream = connect(`http://127.0.0.1:${port}`).on('error', ignore);
  upstream.unref();

  const server = createServer().on('stream', (near, headers) => {
    const far = upstream.request(headers);
    const sent = [];
    let trailers = {};
    const hangUp = once(() =>
      headers[':path'].endsWith('/Listen')
        ? far.write(removalsAfter(Buffer.concat(sent)))
        : far.end(),
    );
    const toNear = (pass) => (value) =>
      passesReplies() && near.writable && !near.closed && pass(value);
    const respond = (reply) =>
      near.respond(reply, 'grpc-status' in reply ? { endStream: true } : { waitForTrailers: true });

    near
      .on('data', (data) => passesRequests() && sent.push(data) && far.write(data))
      .on('end', hangUp)
      .on('close', hangUp)
      .on('wantTrailers', () => near.sendTrailers(trailers))
      .on('error', ignore);
    far
      .on('response', toNear(respond))
      .on('data', toNear(near.write.bind(near)))
      .on('trailers', (received) => (trailers = received))
      .on('end', toNear(near.end.bind(near)))
      .on('error', ignore);
  });

  return { accept: (socket) => server.emit('connection', socket) };
}
