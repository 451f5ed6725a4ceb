// A phone with no screens for one test, which fails if the app reports an error.
import { eventually } from './eventually';
import { launchPhone } from './launchPhone';

const running = [];

afterEach(() => {
  const phones = running.splice(0);
  for (const phone of phones) {
    phone.kill();
    phone.proxy.close();
  }
  expect(phones.flatMap(({ device }) => device.errors)).toEqual([]);
});

export const isCaughtUp = (phone) =>
  Object.values(phone.chats.summaries).every(({ missed, backlog }) => !missed && !backlog?.isStale);

export async function startPhone(owner, device?, options = {}) {
  const phone = await launchPhone(owner, device, options);
  running.push(phone);
  if (!options.isOffline) await phone.synced();
  return Object.assign(phone, {
    shows: (chatId, rows) => eventually(() => expect(phone.shown(chatId)).toEqual(rows)),
    /** Scrolls both ways until the chat has no gap, and marks nothing read. */
    loadsAll(chatId) {
      const { timeline } = phone.member.chats;
      timeline.open(chatId);
      return eventually(() => {
        timeline.loadNewer(chatId);
        timeline.loadOlder(chatId);
        expect(phone.chats.summaries[chatId].missed).toBeNull();
        expect(phone.chats.histories[chatId].gaps).toEqual([]);
      });
    },
    hasSentAll: () =>
      eventually(() =>
        expect(Object.keys(phone.device.storage.rows).join()).not.toContain('/vault/'),
      ),
    hasSaved: (text) =>
      eventually(() => expect(JSON.stringify(phone.device.storage.rows)).toContain(text)),
  });
}
