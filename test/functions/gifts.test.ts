import { directChatId } from '@domain/chats/conversation';
import { paths } from '@domain/paths';
import { removeGift, setGift } from '@functions/admin/gifts';
import { reconcile } from '@functions/ledger/reconcile';
import { must } from '../../dev/samples/builders';
import {
  countingTransactions,
  givingOf,
  newCrowd,
  newGift,
  newMemberOf,
  newProject,
  admin,
} from '../support/money';
import { outcomesAtOnce } from '../support/outcomes';
import { balanceOf, db, ledgerOf, newMember, read, yearsAgo } from '../support/fixtures';

test('a gift passes its whole price on, with its message and activity, once for a key', async () => {
  const [giver, friend, gift] = await Promise.all([
    newMember({ balanceIqd: 5000 }),
    newMember(),
    newGift(1000),
  ]);
  const giving = givingOf(gift, friend);
  const { refId } = must(await giver.act('wallet.sendGift', giving));
  await removeGift(admin, gift.id);
  expect(must(await giver.act('wallet.sendGift', giving)).refId).toBe(refId);

  expect(await ledgerOf(friend)).toMatchObject([{ refId, type: 'giftIn', amountIqd: 1000 }]);
  expect(await balanceOf(giver)).toBe(4000);
  expect(await read(paths.message(directChatId(giver.id, friend.id), refId))).toMatchObject({
    senderId: giver.id,
    content: { kind: 'gift', gift },
  });
  expect(await read(paths.edge(giver.id, friend.id))).toMatchObject({ mayAnswer: true });
  expect(await read(paths.activity(friend.id, refId))).toMatchObject({ actorId: giver.id });
});

test('a refused gift moves nothing and says nothing', async () => {
  const [giver, teen, gift] = await Promise.all([
    newMember({ balanceIqd: 1000 }),
    newMember({ birthDate: yearsAgo(15) }),
    newGift(1000),
  ]);
  const give = (priceIqd, to = teen) =>
    giver.act('wallet.sendGift', givingOf({ ...gift, priceIqd }, to));
  expect((await give(1000, giver)).reason).toBe('yourself');
  expect((await give(1000)).reason).toBe('cannot-reach');
  await db.doc(paths.settings(teen.id)).update({ whoCanPay: 'everyone' });
  expect((await give(1000)).reason).toBe('cannot-reach');

  must(await teen.act('people.setContact', { userId: giver.id, isContact: true }));
  await setGift(admin, { ...gift, priceIqd: 1250 });
  expect(await give(1000)).toEqual({ ok: false, reason: 'gift-price-changed', amountIqd: 1250 });
  expect((await give(1250)).reason).toBe('insufficient-balance');
  must(await teen.act('people.setBlocked', { userId: giver.id, isBlocked: true }));
  expect((await give(1250)).reason).toBe('cannot-reach');
  await removeGift(admin, gift.id);
  expect((await give(1250)).reason).toBe('gift-unavailable');

  expect(await ledgerOf(teen)).toEqual([]);
  expect(await read(paths.conversation(directChatId(giver.id, teen.id)))).toBeUndefined();
});

test('200 gifts at once to one creator are all paid, each at its first attempt', async () => {
  const project = newProject();
  const [fans, creator, gift] = await Promise.all([
    newCrowd(project, 200, 250),
    newMemberOf(project),
    newGift(250, project),
  ]);
  const transactions = countingTransactions(project);
  expect(
    await outcomesAtOnce(200, (index) =>
      fans[index].act('wallet.sendGift', givingOf(gift, creator)),
    ),
  ).toEqual({ ok: 200 });
  expect(transactions.count).toBe(200);
  expect((await project.db.doc(paths.wallet(creator.id)).get()).get('balanceIqd')).toBe(50_000);
  expect(await reconcile(project)).toMatchObject({ walletsIqd: 50_000, differences: [] });
});
