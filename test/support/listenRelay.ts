// Gives the app one listen stream as Firestore would, made of one stream to the emulator for each
// target. Left alone, the emulator:
// - garbles a stream when a commit's changes meets its answer to a new target, so that a read hangs;
// - fails anyone's commit that meets a stream as it closes;
// - sends all of a query's documents again at each change.
import { randomUUID } from 'node:crypto';
import { attempt } from 'es-toolkit';
import { FIRST_PROBE_ID, createListenWorkaround } from '../../dev/listening/listenWorkaround';
import { frameOf, frameReader, Request, Response } from './listenFrames';

const CLOSE_AFTER_MS = 10_000;
const ANSWER_WITHIN_MS = 10_000;

const typeOf = ({ targetChange }) => targetChange?.targetChangeType;
const nameOf = ({ documentChange }) => documentChange?.document.name;
const isSnapshot = ({ targetChange }) => targetChange && !targetChange.targetIds;
const isAfter = (one, other) => (one.seconds - other.seconds || one.nanos - other.nanos) > 0;

/** Returns a function from each whole answer for a target to the responses that say what changed. */
function differencesFor(id, grpc) {
  let documents = new Map();
  let addCount = 0;
  const streamId = randomUUID();
  function differences(answer) {
    const isReset = (one) => typeOf(one) === 'RESET';
    const before = documents;
    documents = new Map(answer.some(isReset) ? [] : before);
    for (const one of answer.filter(nameOf)) documents.set(nameOf(one), one.frame);

    const isKnown = (one) => before.get(nameOf(one))?.equals(one.frame);
    const gone = [...before.keys()].filter((name) => !documents.has(name));
    // A garbled stream is opened again, and the SDK throws if it hears twice that a target was added.
    const isAddedAgain = (one) => typeOf(one) === 'ADD' && ++addCount > 1;
    // A first reset stands, since the app may hold documents from before it reconnected.
    const news = answer.filter(
      (one) => !isKnown(one) && !isAddedAgain(one) && !(isReset(one) && before.size > 0),
    );
    // A query that finds nothing is billed as one read.
    const fewestBilled = Number(news.some((one) => typeOf(one) === 'ADD'));
    const billed = id < FIRST_PROBE_ID ? Math.max(news.filter(nameOf).length, fewestBilled) : 0;
    grpc.documentsRead += billed;
    if (billed > 0) grpc.answers?.set(streamId, grpc.answers.get(streamId) + 1);
    return [
      ...gone.map((document) => ({ documentRemove: { document, removedTargetIds: [id] } })),
      ...news,
    ];
  }
  return Object.assign(differences, { streamId });
}

export function createListenRelay(openStream, reply, grpc) {
  const readRequests = frameReader(Request);
  const retirers = new Map();
  const listening = createListenWorkaround(
    (request) => (request.addTarget ? add(request) : remove(request.removeTarget)),
    (response) => reply(frameOf(Response, response)),
  );
  let snapshot = null;
  let waiting = null;

  // The SDK would skip a snapshot older than its last.
  function advanceTo({ readTime, resumeToken }) {
    const last = snapshot?.readTime ?? { seconds: 0, nanos: 0 };
    const at = { nanos: 0, ...readTime };
    snapshot = {
      resumeToken,
      readTime: isAfter(at, last) ? at : { ...last, nanos: last.nanos + 1 },
    };
  }

  // Whatever comes within the lag makes one snapshot.
  function send(responses) {
    if (waiting) return waiting.push(...responses);
    waiting = responses;
    setTimeout(() => {
      const batch = snapshot ? [...waiting, { targetChange: snapshot }] : waiting;
      waiting = null;
      batch.forEach(listening.hear);
    }, grpc.listenLagMs);
  }

  function add(request, differences = differencesFor(request.addTarget.targetId, grpc)) {
    const id = request.addTarget.targetId;
    const readResponses = frameReader(Response);
    const answer = [];
    const stream = openStream(differences.streamId);
    let patience, isAdded, isCurrent;

    // A garbled stream may also just stop.
    function awaitRestOfAnswer() {
      clearTimeout(patience);
      patience = setTimeout(reopen, ANSWER_WITHIN_MS).unref();
    }

    function hear(response) {
      awaitRestOfAnswer();
      const type = typeOf(response);
      // The SDK ignores a target until it hears that it was added, which garbling can lose.
      isAdded ||= type === 'ADD';
      if (!isAdded && type !== 'REMOVE') return;
      if (type === 'CURRENT' || type === 'RESET') isCurrent = type === 'CURRENT';
      if (!isSnapshot(response) && type !== 'REMOVE') return answer.push(response);
      // The SDK would wait for ever on an answer that has lost its end.
      if (isCurrent || type === 'REMOVE') clearTimeout(patience);
      if (isSnapshot(response)) advanceTo(response.targetChange);
      send([...differences(answer.splice(0)), ...(isSnapshot(response) ? [] : [response])]);
    }

    function reopen() {
      retire();
      add(request, differences);
    }

    function retire() {
      clearTimeout(patience);
      retirers.delete(id);
      for (const event of ['data', 'end', 'close']) stream.removeAllListeners(event);
      stream.write(frameOf(Request, { database: request.database, removeTarget: id }));
      setTimeout(() => stream.destroy(), CLOSE_AFTER_MS).unref();
    }

    retirers.set(id, retire);
    stream.write(frameOf(Request, request));
    awaitRestOfAnswer();
    stream.on('data', (bytes) => {
      awaitRestOfAnswer();
      const [garbled, responses] = attempt(() => readResponses(bytes));
      if (garbled) reopen();
      else responses.forEach(hear);
    });
  }

  function remove(id) {
    retirers.get(id)?.();
    send([{ targetChange: { targetChangeType: 'REMOVE', targetIds: [id] } }]);
  }

  return {
    write: (bytes) => readRequests(bytes).forEach(listening.send),
    end() {
      listening.close();
      retirers.forEach((retire) => retire());
    },
  };
}
