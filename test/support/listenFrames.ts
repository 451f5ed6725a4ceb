// Reads and writes Firestore's listen protocol, leaving as bytes what the relay need not understand.
import { parse } from 'protobufjs';

const HEADER_BYTES = 5;
const MAX_BODY_BYTES = 2 ** 21;
const { root } = parse(`
  syntax = "proto3";
  message Target {
    bytes query = 2; bytes documents = 3; bytes resumeToken = 4; int32 targetId = 5;
    bytes readTime = 11; bytes expectedCount = 12;
  }
  message Request { string database = 1; Target addTarget = 2; int32 removeTarget = 3; }

  enum Change { NO_CHANGE = 0; ADD = 1; REMOVE = 2; CURRENT = 3; RESET = 4; }
  message Time { uint32 seconds = 1; uint32 nanos = 2; }
  message TargetChange {
    Change targetChangeType = 1; repeated int32 targetIds = 2; bytes cause = 3;
    bytes resumeToken = 4; Time readTime = 6;
  }
  message Document { string name = 1; repeated bytes fields = 2; Time createTime = 3; Time updateTime = 4; }
  message DocumentChange { Document document = 1; repeated int32 targetIds = 5; repeated int32 removedTargetIds = 6; }
  message DocumentDelete { string document = 1; Time readTime = 4; repeated int32 removedTargetIds = 6; }
  message DocumentRemove { string document = 1; repeated int32 removedTargetIds = 2; }
  message Response {
    TargetChange targetChange = 2; DocumentChange documentChange = 3;
    DocumentDelete documentDelete = 4; bytes filter = 5; DocumentRemove documentRemove = 6;
  }
`);

export const Request = root.lookupType('Request');
export const Response = root.lookupType('Response');

export function frameOf(type, message) {
  const body = type.encode(type.fromObject(message)).finish();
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
      const message = type.decode(frame.subarray(HEADER_BYTES));
      messages.push({ frame, ...type.toObject(message, { enums: String }) });
      rest = rest.subarray(frame.length);
    }
    return messages;
  };
}
