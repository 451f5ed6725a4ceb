// A private project for one file of rules tests, with three members. `owner` and `peer` have a chat.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getFirestore,
  serverTimestamp,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { paths } from '@domain/paths';
import { defaultPrivacy } from '@domain/people/reach';
import { takeTurns } from '@/utils/takeTurns';
import { portsFromEnvironment } from '../../dev/stack/environment';
import { CHAT } from './chatData';
import { createNetworkProxy } from './networkProxy';

// Reads are listen streams too, which must not close under another test's commit.
const proxy = createNetworkProxy();
const inTurn = takeTurns();
const counts = new Map();
let environment, withoutRules;

// Clients are kept, since making one takes longer than most requests.
const keptClient = memoize(
  ([userId, claims]) =>
    (userId
      ? environment.authenticatedContext(userId, claims)
      : environment.unauthenticatedContext()
    ).firestore(),
  { getCacheKey: JSON.stringify },
);

/** `null` is a signed-out client. */
export const clientOf = (userId, claims) => keptClient([userId, claims]);

export function seed(documents) {
  const batch = writeBatch(withoutRules);
  for (const [path, data] of Object.entries(documents)) batch.set(doc(withoutRules, path), data);
  return batch.commit();
}

export const remove = (path) => deleteDoc(doc(withoutRules, path));

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

export const pacingData = (subject, recentWrites) => ({
  subject,
  recentWrites,
  writeId: randomUUID(),
  updatedAt: serverTimestamp(),
});

/** Commits what `fill` writes, with an honest count if `path` is paced. */
export function commitAs(db, userId, path, fill) {
  const kind = path.split('/').at(-2).replace('votes', 'reactions');
  if (!userId || !['calls', 'messages', 'reactions'].includes(kind))
    return fill(writeBatch(db)).commit();
  const pacing = paths.pacing(userId, kind);
  return inTurn(pacing, async () => {
    const count = (counts.get(pacing) ?? 0) + 1;
    await fill(writeBatch(db)).set(doc(db, pacing), pacingData(path, count)).commit();
    counts.set(pacing, count);
  });
}

export function mayWrite(userId, path, data, { claims, merge = false } = {}) {
  const db = clientOf(userId, claims);
  return isAllowed(
    commitAs(db, userId, path, (batch) => batch.set(doc(db, path), data, { merge })),
  );
}

export async function resetProject() {
  await environment.clearFirestore();
  counts.clear();
  const documents = { [paths.conversation(CHAT)]: { type: 'direct' } };
  for (const userId of ['owner', 'peer', 'stranger']) {
    documents[paths.account(userId)] = { role: 'member', suspension: null };
    documents[paths.settings(userId)] = defaultPrivacy(false);
  }
  for (const userId of ['owner', 'peer']) {
    documents[paths.member(CHAT, userId)] = { conversationId: CHAT, userId, role: 'member' };
  }
  await seed(documents);
}

beforeAll(async () => {
  setLogLevel('silent');
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const [host, port] = ['127.0.0.1', await proxy.forwardGrpc(portsFromEnvironment().firestore)];
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({ projectId, firestore: { host, port, rules } });
  withoutRules = getFirestore(initializeApp({ projectId }, projectId));
  // The emulator's own name for an administrator.
  connectFirestoreEmulator(withoutRules, host, port, { mockUserToken: 'owner' });
});
beforeEach(resetProject);
afterAll(() =>
  Promise.all([environment.cleanup(), deleteApp(withoutRules.app)]).finally(proxy.close),
);
