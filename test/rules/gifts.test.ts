import { collection, getDocs, limit, query, serverTimestamp, where } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { CHAT, messageData } from '../support/chatData';
import { clientOf, isAllowed, mayWrite, seed } from '../support/rules';

const content = {
  kind: 'gift',
  gift: {
    id: 'rose',
    iconKey: 'rose',
    priceIqd: 1000,
    names: { ar: 'وردة', ckb: 'گوڵ', en: 'Rose' },
  },
};
const path = paths.message(CHAT, 'm1');

test('no phone writes a gift message, or changes one', async () => {
  const gift = messageData({ id: 'm1', content });
  expect(await mayWrite('owner', path, gift)).toBe(false);
  expect(await mayWrite('owner', path, messageData({ id: 'm1' }))).toBe(true);

  const given = { ...gift, createdAt: new Date() };
  await seed({ [path]: given });
  const dearer = { ...content, gift: { ...content.gift, priceIqd: 100_000 } };
  expect(
    await mayWrite('owner', path, { ...given, content: dearer, updatedAt: serverTimestamp() }),
  ).toBe(false);
});

const shares = [{ userId: 'peer', amountIqd: 1000, state: 'due' }];
const bill = { id: 'm1', chatId: CHAT, organiserId: 'owner', note: '', shares, isClosed: false };

test.each([
  { kind: 'payment', amountIqd: 1000, text: '', state: 'paid' },
  { kind: 'bill', bill },
  { kind: 'sulfa', sulfa: { id: 's1', amountIqd: 1000, memberIds: ['owner', 'peer'] } },
  { kind: 'eidiya', shareIqd: 1000, shareCount: 1, openerIds: [], text: '' },
])('no phone forges, forwards, changes or deletes a $kind card', async (card) => {
  for (const more of [
    {},
    { isForwarded: true },
    { content: { ...card, kind: 'text', text: 'a' } },
  ]) {
    expect(await mayWrite('owner', path, messageData({ id: 'm1', content: card, ...more }))).toBe(
      false,
    );
  }

  const { firstTriedAt, ...posted } = messageData({
    id: 'm1',
    content: card,
    createdAt: new Date(),
  });
  await seed({ [path]: posted });
  const deletion = { content: { kind: 'deleted' }, sweepAt: serverTimestamp() };
  for (const userId of ['owner', 'peer']) {
    for (const change of [{ content: { ...card, text: 'Paid' } }, deletion]) {
      expect(await mayWrite(userId, path, { ...posted, ...change })).toBe(false);
    }
  }
  await seed({ [path]: { ...posted, firstTriedAt } });
  expect(await mayWrite('owner', path, { ...posted, firstTriedAt, ...deletion })).toBe(true);
});

test.each(['partyIds', 'dueIds'])(
  'a member lists only the bills whose %s name them',
  async (field) => {
    const listsOwners = (userId) =>
      isAllowed(
        getDocs(
          query(
            collection(clientOf(userId), 'bills'),
            where(field, 'array-contains', 'owner'),
            limit(30),
          ),
        ),
      );
    expect([await listsOwners('owner'), await listsOwners('peer')]).toEqual([true, false]);
  },
);
