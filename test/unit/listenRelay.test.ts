import { EventEmitter } from 'node:events';
import { frameOf, frameReader, Request, Response, TARGET_CHANGES } from '../support/listenFrames';
import { createListenRelay } from '../support/listenRelay';

test('a target whose stream was garbled and opened again is added once', () => {
  jest.useFakeTimers();
  const [streams, replies] = [[], []];
  function openStream() {
    streams.push(Object.assign(new EventEmitter(), { write() {}, destroy() {} }));
    return streams.at(-1);
  }
  const answer = Buffer.concat([
    frameOf(Response, { target: { type: TARGET_CHANGES.add, targetIds: [2] } }),
    frameOf(Response, { target: { readTime: { seconds: 1 } } }),
  ]);

  const relay = createListenRelay(openStream, (bytes) => replies.push(bytes), { listenLagMs: 0 });
  relay.write(frameOf(Request, { add: { id: 2 } }));
  streams[0].emit('data', answer);
  streams[0].emit('data', Buffer.alloc(5));
  streams[1].emit('data', answer);
  jest.runAllTimers();

  const heard = frameReader(Response)(Buffer.concat(replies));
  expect(heard.filter(({ target }) => target.type === TARGET_CHANGES.add)).toHaveLength(1);
});
