import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MUTED_FOR_GOOD } from '@domain/chats/chatSettings';
import { createAppServices } from '@/services/appServices';
import { upgradeStorage } from '@/services/storage/format';
import { eventually } from '../support/eventually';
import { createMemoryDevice, createMemoryStorage } from '../support/memoryDevice';

// One sample for each format. Once a format is released, its sample is never edited.
const SAMPLES_DIR = path.join(__dirname, '../support/storage');
const readSample = (name) => JSON.parse(readFileSync(path.join(SAMPLES_DIR, name), 'utf8'));

async function open(device, secrets) {
  for (const [key, value] of Object.entries(secrets)) device.secrets.set(key, value);
  const app = createAppServices(device, () => {
    throw new Error('Opening the device must not need Firebase');
  });
  await app.restore();
  return { app, member: app.session.store.getState().member };
}

async function openWithoutNetwork({ rows, secrets }) {
  const device = createMemoryDevice(createMemoryStorage({ rows }));
  const opened = await open(device, secrets);
  expect(device.errors).toEqual([]);
  return opened;
}

test.each(readdirSync(SAMPLES_DIR))('%s opens whole', async (name) => {
  const { app, member } = await openWithoutNetwork(readSample(name));
  const chats = () => member.chats.store.getState();
  const [chatId] = Object.keys(chats().summaries);
  member.chats.timeline.open(chatId);

  await eventually(() => {
    expect(chats().histories[chatId].messages.map(({ content }) => content.text)).toEqual([
      'هلو زينب',
      'Hello Ali',
      'چۆنیت؟',
    ]);
  }, 5000);
  expect(chats().summaries[chatId].unreadAt).toHaveLength(1);
  expect(chats().outbox).toMatchObject([{ content: { text: 'Still to send' }, stage: 'queued' }]);
  expect(Object.values(chats().summaries)[1]).toMatchObject({
    role: 'admin',
    group: { title: 'Picnic (sample)' },
  });
  expect(Object.values(chats().settings)).toMatchObject([{ mutedUntil: MUTED_FOR_GOOD }]);
  expect(Object.values(member.chats.reactions.choices.pending.getState())).toMatchObject([
    { emoji: '🌹' },
  ]);
  expect(Object.values(member.media.publisher.store.getState().publications)).toMatchObject([
    { work: { form: { caption: 'Still to publish' } } },
  ]);
  expect(chats().drafts).toEqual({ [chatId]: 'Half a thought' });
  expect(member.account.store.getState()).toMatchObject({
    account: { hasPin: true },
    profile: { displayName: 'Zainab (sample)' },
  });
  expect(Object.values(member.people.store.getState().edges)).toMatchObject([{ isContact: true }]);
  expect(member.wallet.store.getState()).toMatchObject({
    wallet: { balanceIqd: 5000 },
    statement: { entries: [{ type: 'topup', amountIqd: 5000 }] },
    payment: { intent: { amountIqd: 3000 }, outcome: null },
  });
  expect(app.preferences.store.getState()).toMatchObject({
    language: 'en',
    theme: 'dark',
    digits: 'arabic',
    hidesBalance: false,
  });
  member.close();
});

test('a damaged row costs only itself', async () => {
  const sample = readSample('format-1.json');
  const walletKey = Object.keys(sample.rows).find((key) => key.endsWith('cache/wallet'));
  sample.rows[walletKey] = '{"balanceIqd":';
  const { member } = await openWithoutNetwork(sample);
  expect(member.wallet.store.getState().wallet).toBeNull();
  expect(member.chats.store.getState().outbox).toHaveLength(1);
  member.close();
});

test('whichever row holds whatever rubbish, the app opens with the other chat and the outbox', async () => {
  const { rows, secrets } = readSample('format-1.json');
  for (const key of Object.keys(rows)) {
    for (const rubbish of ['', '{"a":', 'null', '"text"', '[[7]]', '{"a":{"id":7}}']) {
      const device = createMemoryDevice(createMemoryStorage({ rows: { ...rows, [key]: rubbish } }));
      const { member } = await open(device, secrets);
      const { summaries, outbox } = member.chats.store.getState();
      member.close();
      expect([key, Object.keys(summaries).length, outbox.length]).toEqual([
        key,
        key.includes('/summaries/') ? 1 : 2,
        key.includes('/outbox/') ? 0 : 1,
      ]);
    }
  }
});

test('migrations run once each, in order, from the stored format', async () => {
  const ran = [];
  const migrations = [2, 3, 4].map((format) => async () => ran.push(format));
  const storage = createMemoryStorage({ rows: { 'device/format': '2' } });
  await upgradeStorage(storage, migrations);
  await upgradeStorage(storage, migrations);
  expect([ran, storage.rows]).toEqual([[3, 4], { 'device/format': '4' }]);
});

test('storage from a newer version is refused rather than overwritten', async () => {
  const storage = createMemoryStorage({ rows: { 'device/format': '99' } });
  await expect(upgradeStorage(storage)).rejects.toThrow('newer');
  expect(storage.rows).toEqual({ 'device/format': '99' });
});
