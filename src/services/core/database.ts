// One member's Firestore. Only what the server has confirmed comes out of it: the SDK's own
// cache starts empty, and must never overwrite the device's.
import { once } from 'es-toolkit/function';
import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  terminate,
  Timestamp,
  writeBatch,
  type DocumentReference,
  type DocumentSnapshot,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type WriteBatch,
} from 'firebase/firestore';
import type { z } from 'zod';
import { DONE, refuse, succeed, type Refusal, type Result } from '@domain/result';
import { SECOND_MS, toTimestampParts, type Instant } from '@domain/time';
import type { Backend } from './backend';
import type { Scope } from './scope';

const REATTACH_AFTER_MS = 5 * SECOND_MS;
const FIRST_SILENCE_MS = 10 * SECOND_MS;
const MAX_SILENCE_MS = 150 * SECOND_MS;
// Such as a missing index or a spent quota.
const FAULTS: FirestoreError['code'][] = ['data-loss', 'failed-precondition', 'resource-exhausted'];
const WITH_METADATA = { includeMetadataChanges: true };

interface Watcher<Value> {
  onValue(value: Value): void;
  /** Listeners raise no error when the network drops. They only stop being live. */
  onStale?(): void;
  /** For what the member can lose the right to read. A denial then ends the listener quietly. */
  mayBeDenied?: boolean;
  onDenied?(): void;
  /** For what alerts or sending depend on. Other listeners pause while the app is off screen. */
  runsOffScreen?: boolean;
}

export interface Database {
  doc(path: string): DocumentReference;
  collection(path: string): Query;
  group(collectionId: string): Query;
  /** Leaves out, and reports, a malformed document, so that one cannot blank a list. */
  decode<Value>(snapshots: DocumentSnapshot[], schema: z.ZodType<Value>): Value[];
  fetchDocument(path: string): Promise<Result<DocumentSnapshot>>;
  /** Never shortened by a commit that is under way, so a short page is the last. */
  fetchPage(query: Query): Promise<Result<QueryDocumentSnapshot[]>>;
  /** Billed as one read for up to a thousand documents. */
  count(query: Query): Promise<Result<number>>;
  /** Stays unanswered while offline. */
  commit(fill: (batch: WriteBatch) => unknown): Promise<Result>;
  watchDocument<Value>(
    path: string,
    schema: z.ZodType<Value>,
    on: Watcher<Value | null>,
  ): () => void;
  watchQuery(query: Query, on: Watcher<QuerySnapshot>): () => void;
  restartNetwork(): Promise<void>;
}

export function toTimestamp(at: Instant): Timestamp {
  const { seconds, nanoseconds } = toTimestampParts(at);
  return new Timestamp(seconds, nanoseconds);
}

export function isConfirmed(snapshot: DocumentSnapshot): boolean {
  return snapshot.exists() && !snapshot.metadata.hasPendingWrites;
}

export function refusalOf({ code }: FirestoreError): Refusal {
  if (code === 'permission-denied') return refuse('not-allowed');
  return refuse(FAULTS.includes(code) ? 'server-fault' : 'unreachable');
}

interface Callbacks {
  reportError(error: unknown): void;
  hasSessionEnded(): Promise<boolean>;
  /** A read on a connection that has gone silent waits for ever, unless this reconnects. */
  onSilence(): void;
}

export function createDatabase(
  getBackend: () => Backend,
  scope: Scope,
  { reportError, hasSessionEnded, onSilence }: Callbacks,
): Database {
  let silenceMs = FIRST_SILENCE_MS;
  const commits = { started: 0, answered: 0 };
  // Opened at first use, so that the chats list is drawn before the SDK loads.
  const getFirestore = once(() => {
    const firestore = getBackend().openFirestore();
    scope.onClose(() => void terminate(firestore).catch(reportError));
    return firestore;
  });

  function read<Value>(reading: Promise<Value>): Promise<Result<Value>> {
    const waitMs = silenceMs;
    const stopWaiting = scope.after(waitMs, () => {
      // The timeout grows, for slow links.
      silenceMs = Math.min(2 * waitMs, MAX_SILENCE_MS);
      onSilence();
    });

    return reading.finally(stopWaiting).then(
      (value) => {
        // A small read says nothing of the large one beside it, so the timeout shrinks slowly.
        silenceMs = Math.max(FIRST_SILENCE_MS, silenceMs - SECOND_MS);
        return succeed(value);
      },
      (error: FirestoreError) => {
        if (FAULTS.includes(error.code) && !scope.isClosed()) reportError(error);
        return refusalOf(error);
      },
    );
  }

  const count: Database['count'] = (query) =>
    read(getCountFromServer(query).then((counted) => counted.data().count));

  // The SDK lays a pending write over the server's answer. A message that is being sent again has
  // no time then, and drops out of the page. A count is the server's alone.
  const fetchPage: Database['fetchPage'] = async (query) => {
    const answeredBefore = commits.answered;
    const page = await read(getDocsFromServer(query).then(({ docs }) => docs));
    if (!page.ok || commits.started === answeredBefore) return page;
    const stored = await count(query);
    if (!stored.ok) return stored;
    return stored.value > page.value.length ? refuse('unreachable') : page;
  };

  function keepAttached(
    attach: (onError: (error: FirestoreError) => void) => () => void,
  ): () => void {
    const reportOnce = once(reportError);
    async function report(error: FirestoreError): Promise<void> {
      if (error.code === 'permission-denied' && (await hasSessionEnded())) return;
      if (!scope.isClosed()) reportOnce(error);
    }

    let stop = attach(function reattach(error) {
      scope.run(report(error));
      stop = scope.after(REATTACH_AFTER_MS, () => (stop = attach(reattach)));
    });
    return scope.onClose(() => stop());
  }

  function watch<Snapshot extends DocumentSnapshot | QuerySnapshot>(
    listen: (
      onNext: (snapshot: Snapshot) => void,
      onError: (error: FirestoreError) => void,
    ) => () => void,
    { onValue, onStale, mayBeDenied, onDenied }: Watcher<Snapshot>,
  ): () => void {
    return keepAttached((reattach) =>
      listen(
        (snapshot) => (snapshot.metadata.fromCache ? onStale?.() : onValue(snapshot)),
        (error) => {
          onStale?.();
          if (!mayBeDenied || error.code !== 'permission-denied') reattach(error);
          else onDenied?.();
        },
      ),
    );
  }

  function decode<Value>(snapshots: DocumentSnapshot[], schema: z.ZodType<Value>): Value[] {
    return snapshots.filter(isConfirmed).flatMap((snapshot) => {
      const parsed = schema.safeParse(snapshot.data());
      if (!parsed.success)
        reportError(new Error(`Malformed document in ${snapshot.ref.parent.id}`));
      return parsed.success ? [parsed.data] : [];
    });
  }

  return {
    doc: (path) => doc(getFirestore(), path),
    collection: (path) => collection(getFirestore(), path),
    group: (collectionId) => collectionGroup(getFirestore(), collectionId),
    decode,
    fetchDocument: (path) => read(getDocFromServer(doc(getFirestore(), path))),
    fetchPage,
    count,
    commit(fill) {
      const batch = writeBatch(getFirestore());
      fill(batch);
      commits.started += 1;
      return batch
        .commit()
        .finally(() => (commits.answered += 1))
        .then(() => DONE, refusalOf);
    },

    watchDocument: (path, schema, { onValue, ...rest }) =>
      watch<DocumentSnapshot>(
        (onNext, onError) => onSnapshot(doc(getFirestore(), path), WITH_METADATA, onNext, onError),
        {
          ...rest,
          // A malformed document has not gone, so whatever was known of it stands.
          onValue: (snapshot) =>
            isConfirmed(snapshot)
              ? decode([snapshot], schema).forEach((one) => onValue(one))
              : onValue(null),
        },
      ),
    watchQuery: (query, on) =>
      watch((onNext, onError) => onSnapshot(query, WITH_METADATA, onNext, onError), on),
    async restartNetwork() {
      await disableNetwork(getFirestore());
      await enableNetwork(getFirestore());
    },
  };
}
