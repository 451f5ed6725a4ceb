// The app's real services with no screens, against the emulators, on a network that can be broken.
import { equal } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { NO_MARKS } from '@domain/chats/receipts';
import { createAppServices } from '@/services/appServices';
import { NO_HISTORY } from '@/services/chats/historyMerge';
import { messageRowsOf } from '@/services/chats/messageRows';
import { shownRunOf } from '@/services/chats/shownRun';
import { unreadCountOf } from '@/services/chats/summaries';
import { createEmulatorBackend } from '../../dev/emulatorBackend';
import { eventually } from './eventually';
import { ports, server } from './fixtures';
import { createMemoryDevice } from './memoryDevice';
import { createNetworkProxy } from './networkProxy';

// Outside a browser Firestore speaks through grpc-js 1.9, which spins for ever if a channel is closed
// in the same tick as a call starts on it.
const { Client } = createRequire(require.resolve('firebase/firestore'))('@grpc/grpc-js');
const { close } = Client.prototype;
Client.prototype.close = function () {
  setImmediate(() => close.call(this));
};

/** A killed app neither writes nor hears what became of a write. */
function whileAlive(storage, { signal }) {
  const never = new Promise(() => {});
  const guarded = (method) => async (argument) => {
    if (signal.aborted) return never;
    return storage[method](argument).finally(() => signal.aborted && never);
  };
  const methods = ['getAllKeys', 'multiGet', 'multiRemove', 'multiSet'];
  return Object.fromEntries(methods.map((method) => [method, guarded(method)]));
}

export async function launchPhone(
  owner,
  device = createMemoryDevice(),
  { projectId, functionsPort = ports.functions, isOffline = false, isBilled = false } = {},
) {
  const proxy = createNetworkProxy();
  if (isBilled) proxy.grpc.answers = new Map();
  const route = {
    ...ports,
    firestore: await proxy.forwardGrpc(ports.firestore),
    functions: await proxy.forward(functionsPort),
  };
  let backend, disconnect, life;

  // The emulator may be closing an idle socket just as this takes it.
  const authenticate = ({ id }) =>
    eventually(async () =>
      signInWithCustomToken(backend.auth, await server.auth.createCustomToken(id)),
    );

  const phone = {
    proxy,
    device,
    app: undefined,
    get member() {
      return phone.app.session.store.getState().member;
    },
    get chats() {
      return phone.member.chats.store.getState();
    },
    get wallet() {
      return phone.member.wallet.store.getState();
    },
    get status() {
      return phone.member.connection.store.getState().status;
    },
    kill() {
      life.abort();
      disconnect();
      phone.member?.close();
    },
    /** As the entry does, before any screen. */
    async load() {
      life = new AbortController();
      backend = createEmulatorBackend(
        '127.0.0.1',
        route,
        inMemoryPersistence,
        randomUUID(),
        projectId,
      );
      // Stands for the session that a real phone keeps.
      await authenticate(owner);
      const storage = whileAlive(device.storage, life);
      phone.app = createAppServices({ ...device, storage }, () => backend);
    },
    async launch() {
      await phone.load();
      await phone.app.restore();
      disconnect = phone.app.session.connect();
    },
    async restart() {
      phone.kill();
      await phone.launch();
    },
    async signInAs(member) {
      owner = member;
      await authenticate(member);
      await phone.synced();
    },
    synced: () =>
      eventually(() =>
        equal(
          [phone.member?.userId, phone.status, phone.chats.hasSynced].join(),
          `${owner.id},online,true`,
        ),
      ),
    goOffline() {
      proxy.set('down');
      device.network.announce(false);
    },
    goOnline() {
      proxy.set('up');
      device.network.announce(true);
    },
    send: (chatId, text) => phone.member.chats.outbox.send(chatId, { kind: 'text', text }),
    runOf: (chatId) =>
      shownRunOf(phone.chats.histories[chatId] ?? NO_HISTORY, phone.chats.summaries[chatId]),
    unreadIn: (chatId) => unreadCountOf(phone.chats.summaries[chatId]),
    /** Sees all that the chat shows, and scrolls on to its end, until the result is called. */
    read(chatId) {
      const { store, timeline } = phone.member.chats;
      function look() {
        timeline.markSeen(chatId, Infinity);
        timeline.loadNewer(chatId);
      }
      const stops = [timeline.open(chatId), timeline.startReading(chatId), store.subscribe(look)];
      look();
      return () => stops.reverse().forEach((stop) => stop());
    },
    /** The conversation as its screen would show it: "text" if received, else "text:state". */
    shown(chatId) {
      const { outbox, summaries } = phone.chats;
      return messageRowsOf({
        myId: owner.id,
        run: phone.runOf(chatId),
        outgoing: outbox.filter(({ conversationId }) => conversationId === chatId),
        peerMarks: summaries[chatId]?.peerMarks ?? NO_MARKS,
      }).map(({ content, state }) => (state ? `${content.text}:${state}` : content.text));
    },
  };

  if (isOffline) proxy.set('down');
  await phone.launch();
  return phone;
}
