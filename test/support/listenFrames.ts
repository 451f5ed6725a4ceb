// Reads and writes as much of Firestore's listen protocol as the relay needs.
import { parse } from 'protobufjs';

const HEADER_BYTES = 5;
const MAX_BODY_BYTES = 2 ** 21;
const { root } = parse(`
  message Target { optional int32 id = 5; }
  message Request { optional string database = 1; optional Target add = 2; optional int32 remove = 3; }
  message Time { optional uint32 seconds = 1; optional uint32 nanoseconds = 2; }
  message TargetChange { optional int32 type = 1; repeated int32 targetIds = 2; optional Time readTime = 6; }
  message Document { optional string name = 1; }
  message DocumentChange { optional Document document = 1; }
  message DocumentRemove { optional string name = 1; repeated int32 targetIds = 2; }
  message Response {
    optional TargetChange target = 2; optional DocumentChange change = 3; optional DocumentRemove removal = 6;
  }
`);

export const Request = root.lookupType('Request');
export const Response = root.lookupType('Response');
export const TARGET_CHANGES = { add: 1, remove: 2, reset: 4 };

export function frameOf(type, message) {
  const body = type.encode(message).finish();
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUInt32BE(body.length, 1);
  return Buffer.concat([header, body]);
}

/** Returns a function from the next bytes of a stream to the messages that they complete. */
export function frameReader(type) {
  let rest = Buffer.alloc(0);
  return (bytes) => {
    const messages = [];
    rest = Buffer.concat([rest, bytes]);
    while (rest.length >= HEADER_BYTES) {
      const bodyBytes = rest.readUIntBE(0, HEADER_BYTES);
      if (bodyBytes === 0 || bodyBytes > MAX_BODY_BYTES) throw new Error('This is no frame');
      if (rest.length < HEADER_BYTES + bodyBytes) break;
      const frame = rest.subarray(0, HEADER_BYTES + bodyBytes);
      messages.push({ frame, ...type.decode(frame.subarray(HEADER_BYTES)) });
      rest = rest.subarray(frame.length);
    }
    return messages;
  };
}
