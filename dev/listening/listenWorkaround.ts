// Firestore tells a listener of every commit. Its emulator fails one that races the listener's start:
// - it may never tell of it, so a listener that has stayed silent is asked once more, by a probe;
// - it may tell of it after a later snapshot, as of which the SDK holds the document to be missing.
import { SECOND_MS } from '@domain/time';

export const FIRST_PROBE_ID = 1_000_000;
const ASK_AGAIN_AFTER_MS = 3 * SECOND_MS;

interface Target {
  targetId: number;
  query?: unknown;
  documents?: unknown;
}

export interface ListenRequest {
  database: string;
  addTarget?: Target;
  removeTarget?: number;
}

export interface ListenResponse {
  targetChange?: { targetChangeType?: string; targetIds?: number[]; readTime?: unknown };
  documentChange?: { document: { name: string; updateTime: unknown }; targetIds?: number[] };
  documentDelete?: { document: string; removedTargetIds?: number[] };
}

export interface MendedListening {
  send(request: ListenRequest): void;
  hear(response: ListenResponse): void;
  close(): void;
}

function targetIdOf(response: ListenResponse): number | undefined {
  const { targetChange, documentChange, documentDelete } = response;
  return ((targetChange ?? documentChange)?.targetIds ?? documentDelete?.removedTargetIds)?.[0];
}

/** Holds back a document that was once missing, to date it by the snapshot that it comes in. */
function redating(deliver: (response: ListenResponse) => void): typeof deliver {
  const onceMissing = new Set<string>();
  const delayed: ListenResponse[] = [];
  return (response) => {
    const { documentDelete, targetChange } = response;
    if (documentDelete) onceMissing.add(documentDelete.document);
    delayed.push(response);
    const undated = delayed
      .flatMap(({ documentChange }) => documentChange?.document ?? [])
      .filter(({ name }) => onceMissing.has(name));
    const snapshotTime = targetIdOf(response) === undefined ? targetChange?.readTime : undefined;
    if (undated.length > 0 && snapshotTime === undefined) return;
    for (const document of undated) document.updateTime = snapshotTime;
    for (const one of delayed.splice(0)) deliver(one);
  };
}

export function createListenWorkaround(
  toEmulator: (request: ListenRequest) => void,
  toApp: (response: ListenResponse) => void,
): MendedListening {
  const deliver = redating(toApp);
  const requests = new Map<number, ListenRequest>();
  const unanswered = new Set<number>();
  const lastHeard = new Map<number, ListenResponse>();
  const probes = new Map<number, (response: ListenResponse) => void>();
  let nextProbeId = FIRST_PROBE_ID;

  function askAgain(id: number, isSilent: () => boolean): void {
    const request = requests.get(id);
    if (!request?.addTarget || !isSilent()) return;
    const { database, addTarget } = request;
    const [probeId, targetIds] = [nextProbeId++, [id]];
    const answer: ListenResponse[] = [{ targetChange: { targetChangeType: 'RESET', targetIds } }];

    probes.set(probeId, ({ documentChange, documentDelete, targetChange }) => {
      if (documentChange) answer.push({ documentChange: { ...documentChange, targetIds } });
      if (documentDelete)
        answer.push({ documentDelete: { ...documentDelete, removedTargetIds: targetIds } });
      if (targetChange?.targetChangeType !== 'CURRENT') return;
      probes.delete(probeId);
      toEmulator({ database, removeTarget: probeId });
      answer.push({ targetChange: { ...targetChange, targetIds } });
      if (isSilent()) answer.forEach(deliver);
    });
    const { query, documents } = addTarget;
    toEmulator({ database, addTarget: { targetId: probeId, query, documents } });
  }

  return {
    send(request) {
      const id = request.addTarget?.targetId ?? request.removeTarget ?? 0;
      lastHeard.delete(id);
      if (request.addTarget) requests.set(id, request);
      else requests.delete(id);
      toEmulator(request);
    },
    hear(response) {
      const id = targetIdOf(response) ?? 0;
      if (id >= FIRST_PROBE_ID) return probes.get(id)?.(response);
      const type = response.targetChange?.targetChangeType;
      if (requests.has(id)) lastHeard.set(id, response);
      if (type === 'ADD') unanswered.add(id);
      if (type === 'CURRENT' && unanswered.delete(id))
        setTimeout(() => askAgain(id, () => lastHeard.get(id) === response), ASK_AGAIN_AFTER_MS);
      deliver(response);
    },
    close() {
      requests.clear();
      probes.clear();
    },
  };
}
