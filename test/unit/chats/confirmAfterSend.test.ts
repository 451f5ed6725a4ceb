import { withConfirmation } from '@/services/chats/confirmAfterSend';
import { changeSummaries } from '@/services/chats/summaries';
import { createChatsStore } from '@/stores/chatsStore';

async function missedOnFetching(createdAt) {
  const store = createChatsStore();
  changeSummaries(store, [['a_b', (chat) => ({ ...chat, activeAt: 100, missed: null })]]);
  const found = async () => ({ ok: true });
  const context = {
    connection: { whenOnline: found },
    database: { fetchDocument: found, decode: () => [{ createdAt }] },
    scope: { after: (_, work) => work(), run() {} },
  };
  return new Promise((resolve) => {
    const localMessages = { receive: () => resolve(store.getState().summaries.a_b.missed) };
    const parts = { localMessages, queue: { find: () => true, release() {} } };
    withConfirmation(context, store, found, parts)({ id: 'sent', conversationId: 'a_b' });
  });
}

test('a sent message that is fetched ahead of sync is not joined to the older ones', async () => {
  expect(await missedOnFetching(200)).toMatchObject({ heldUpTo: 100, to: null });
  expect(await missedOnFetching(50)).toBeNull();
});
