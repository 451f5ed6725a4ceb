// The app's real services with no screens, against the emulators, on a line that can be broken.
import { randomUUID } from 'node:crypto';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { NO_MARKS } from '@domain/chats/receipts';
import { createAppServices } from '@/services/appServices';
import { messageRowsOf } from '@/services/chats/messageRows';
import { createEmulatorBackend } from '../../dev/emulatorBackend';
import { eventually } from './eventually';
import { createLine } from './line';
import { createMemoryDevice } from './memoryDevice';
import { ports, server } from './world';

const running = [];

afterEach(() => {
  const phones = running.splice(0);
  for (const phone of phones) {
    phone.kill();
    phone.line.close();
  }
  expect(phones.flatMap(({ device }) => device.errors)).toEqual([]);
});

export async function startPhone(owner, device = createMemoryDevice()) {
  const line = createLine();
  const route = {
    ...ports,
    firestore: await line.forwardGrpc(ports.firestore),
    functions: await line.forward(ports.functions),
  };
  let backend, disconnect;

  const authenticate = async ({ id }) =>
    signInWithCustomToken(backend.auth, await server.auth.createCustomToken(id));

  const phone = {
    line,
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
      disconnect();
      phone.member?.close();
    },
    async launch() {
      backend = createEmulatorBackend('127.0.0.1', route, inMemoryPersistence, randomUUID());
      // Stands for the session that a real phone keeps.
      await authenticate(owner);
      phone.app = createAppServices(device, () => backend);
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
        expect([phone.member?.userId, phone.status, phone.chats.hasSynced]).toEqual([
          owner.id,
          'online',
          true,
        ]),
      ),
    goOffline() {
      line.set('down');
      device.network.announce(false);
    },
    goOnline() {
      line.set('up');
      device.network.announce(true);
    },
    send: (chatId, text) => phone.member.chats.outbox.send(chatId, { kind: 'text', text }),
    /** The conversation as its screen would show it: "text" if received, else "text:state". */
    shown(chatId) {
      const { histories, outbox, summaries } = phone.chats;
      return messageRowsOf({
        myId: owner.id,
        history: histories[chatId] ?? { messages: [] },
        outgoing: outbox.filter(({ conversationId }) => conversationId === chatId),
        peerMarks: summaries[chatId]?.peerMarks ?? NO_MARKS,
      }).map(({ content, state }) => (state ? `${content.text}:${state}` : content.text));
    },
    shows: (chatId, rows) => eventually(() => expect(phone.shown(chatId)).toEqual(rows)),
    hasSaved: (text) =>
      eventually(() => expect(JSON.stringify(device.storage.rows)).toContain(text)),
  };

  await phone.launch();
  running.push(phone);
  await phone.synced();
  return phone;
}
