import { serverTimestamp } from 'firebase/firestore';
import { paths } from '@domain/paths';
import { CHAT, messageData } from '../support/chatData';
import { mayWrite, seed } from '../support/rules';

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
