// A private project for one file of rules tests, with three members. `owner` and `peer` have a chat.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc, setLogLevel } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { defaultPrivacy } from '@domain/people/reach';
import { portsFromEnvironment } from '../../dev/stack/environment';
import { CHAT } from './chatData';
import { createNetworkProxy } from './networkProxy';

// Reads are listen streams too, which must not close under another test's commit.
const proxy = createNetworkProxy();
let environment;

/** `null` is a signed-out client. */
export const clientOf = (userId, claims) =>
  (userId
    ? environment.authenticatedContext(userId, claims)
    : environment.unauthenticatedContext()
  ).firestore();

export const seed = (documents) =>
  environment.withSecurityRulesDisabled((server) => {
    const db = server.firestore();
    return Promise.all(
      Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data)),
    );
  });

export const remove = (path) =>
  environment.withSecurityRulesDisabled((server) => deleteDoc(doc(server.firestore(), path)));

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

export const mayWrite = (userId, path, data) =>
  isAllowed(setDoc(doc(clientOf(userId), path), data));

export async function resetProject() {
  await environment.clearFirestore();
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
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: '127.0.0.1',
      port: await proxy.forwardGrpc(portsFromEnvironment().firestore),
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});
beforeEach(resetProject);
afterAll(() => environment.cleanup().finally(proxy.close));
