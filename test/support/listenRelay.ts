// Gives the app one listen stream as Firestore would, made of one stream to the emulator for each
// target. Left alone, the emulator:
// - garbles a stream when a commit's news meets its answer to a new target, so that a read hangs;
// - fails anyone's commit that meets a stream as it closes;
// - sends all of a query's documents again at each change.
import { attempt } from 'es-toolkit';
import { toInstant } from '@domain/time';
import { frameOf, frameReader, Request, Response, TARGET_CHANGES } from './listenFrames';

const CLOSE_AFTER_MS = 10_000;

/** Returns a function from each whole answer for a target to the frames that say what changed. */
function differencesFor(id, grpc) {
  let documents = new Map();
  let addCount = 0;
  return (answer) => {
    const isReset = ({ target }) => target?.type === TARGET_CHANGES.reset;
    const before = documents;
    documents = new Map(answer.some(isReset) ? [] : before);
    for (const { change, frame } of answer) if (change) documents.set(change.document.name, frame);

    const isKnown = ({ change, frame }) => before.get(change?.document.name)?.equals(frame);
    const gone = [...before.keys()].filter((name) => !documents.has(name));
    // A garbled stream is opened again, and the SDK throws if it hears twice that a target was added.
    const isAddedAgain = ({ target }) => target?.type === TARGET_CHANGES.add && ++addCount > 1;
    // A first reset stands, since the app may hold documents from before it reconnected.
    const news = answer.filter(
      (one) => !isKnown(one) && !isAddedAgain(one) && !(isReset(one) && before.size > 0),
    );
    grpc.documentsRead += news.filter(({ change }) => change).length;
    return [
      ...gone.map((name) => frameOf(Response, { removal: { name, targetIds: [id] } })),
      ...news.map(({ frame }) => frame),
    ];
  };
}

export function createListenRelay(openStream, reply, grpc) {
  const readRequests = frameReader(Request);
  const retirers = new Map();
  let newest = { at: 0, frames: [] };
  let waiting = null;

  // Whatever comes within the lag makes one snapshot. The SDK would skip one older than its last.
  function send(frames) {
    if (waiting) return waiting.push(...frames);
    waiting = frames;
    setTimeout(() => {
      reply(Buffer.concat([...waiting, ...newest.frames]));
      waiting = null;
    }, grpc.listenLagMs);
  }

  function add(request, differences = differencesFor(request.add.id, grpc)) {
    const { id } = request.add;
    const readResponses = frameReader(Response);
    const answer = [];
    const stream = openStream();

    function hear(response) {
      const { target } = response;
      const isSnapshot = target?.targetIds.length === 0;
      if (!isSnapshot && target?.type !== TARGET_CHANGES.remove) return answer.push(response);
      const at = isSnapshot ? toInstant(target.readTime) : 0;
      if (at > newest.at) newest = { at, frames: [response.frame] };
      send([...differences(answer.splice(0)), ...(isSnapshot ? [] : [response.frame])]);
    }

    function retire() {
      retirers.delete(id);
      for (const event of ['data', 'end', 'close']) stream.removeAllListeners(event);
      stream.write(frameOf(Request, { database: request.database, remove: id }));
      setTimeout(() => stream.destroy(), CLOSE_AFTER_MS).unref();
    }

    retirers.set(id, retire);
    stream.write(request.frame);
    stream.on('data', (bytes) => {
      const [garbled, responses] = attempt(() => readResponses(bytes));
      if (!garbled) return responses.forEach(hear);
      retire();
      add(request, differences);
    });
  }

  function remove(id) {
    retirers.get(id)?.();
    send([frameOf(Response, { target: { type: TARGET_CHANGES.remove, targetIds: [id] } })]);
  }

  return {
    write(bytes) {
      for (const request of readRequests(bytes)) {
        if (request.add) add(request);
        else remove(request.remove);
      }
    },
    end: () => retirers.forEach((retire) => retire()),
  };
}
