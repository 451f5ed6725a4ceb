import { EventEmitter } from 'node:events';
import { frameOf, frameReader, Request, Response } from '../support/listenFrames';
import { createListenRelay } from '../support/listenRelay';

const change = (targetChangeType, id) => ({ targetChange: { targetChangeType, targetIds: [id] } });
const snapshot = (seconds) => ({ targetChange: { readTime: { seconds } } });
const missing = (id) => ({ documentDelete: { document: 'profile', removedTargetIds: [id] } });
const found = (id, seconds) => ({
  documentChange: { document: { name: 'profile', updateTime: { seconds } }, targetIds: [id] },
});
const firstAnswer = (id, content, seconds) => [
  change('ADD', id),
  content,
  change('CURRENT', id),
  snapshot(seconds),
];

/** Starts listening to target 2. */
function listen() {
  jest.useFakeTimers();
  const [streams, replies] = [[], []];
  function openStream() {
    const stream = Object.assign(new EventEmitter(), {
      write: (bytes) => (stream.id ??= frameReader(Request)(bytes)[0].addTarget.targetId),
      say: (responses) => responses.forEach((one) => stream.emit('data', frameOf(Response, one))),
      destroy() {},
    });
    streams.push(stream);
    return stream;
  }
  const relay = createListenRelay(openStream, (bytes) => replies.push(bytes), { listenLagMs: 0 });
  relay.write(frameOf(Request, { addTarget: { targetId: 2 } }));

  function heard(kind) {
    jest.advanceTimersByTime(1);
    return frameReader(Response)(Buffer.concat(replies)).flatMap((one) => one[kind] ?? []);
  }
  return { streams, heard };
}

test.each([
  ['was garbled', Buffer.alloc(5)],
  ['stopped halfway', frameOf(Response, found(2, 1)).subarray(0, 9)],
])('a target whose stream %s is opened again, and added once', (_, bytes) => {
  const { streams, heard } = listen();
  streams[0].say([change('ADD', 2), snapshot(1)]);
  streams[0].emit('data', bytes);
  jest.advanceTimersByTime(10_000);
  streams.at(-1).say(firstAnswer(2, found(2, 1), 2));

  expect(heard('documentChange')).toHaveLength(1);
  expect(heard('targetChange').filter((one) => one.targetChangeType === 'ADD')).toHaveLength(1);
});

test('an answer that has lost its start is dropped, and asked for again', () => {
  const { streams, heard } = listen();
  streams[0].say(firstAnswer(2, found(2, 1), 1).slice(1));
  expect(heard('documentChange')).toEqual([]);
  jest.advanceTimersByTime(10_000);
  streams[1].say(firstAnswer(2, found(2, 1), 2));

  expect(heard('targetChange')[0].targetChangeType).toBe('ADD');
  expect(heard('documentChange')).toHaveLength(1);
});

test('a creation that the emulator never told of arrives, dated after it was held missing', () => {
  const { streams, heard } = listen();
  streams[0].say(firstAnswer(2, missing(2), 5));
  jest.advanceTimersByTime(4000);
  const probe = streams[1];
  probe.say(firstAnswer(probe.id, found(probe.id, 4), 9));

  expect(heard('documentChange')).toMatchObject([found(2, 9).documentChange]);
});

test('a listener that has had news since takes nothing from its twin', () => {
  const { streams, heard } = listen();
  streams[0].say(firstAnswer(2, found(2, 1), 5));
  jest.advanceTimersByTime(4000);
  streams[0].say([found(2, 8), snapshot(8)]);
  const probe = streams[1];
  probe.say(firstAnswer(probe.id, found(probe.id, 1), 9));

  expect(heard('documentChange').map(({ document }) => document.updateTime.seconds)).toEqual([
    1, 8,
  ]);
});
