import { collection, getDocs, limit, query, serverTimestamp, where } from 'firebase/firestore';
import { collections, paths } from '@domain/paths';
import { CHAT } from '../support/chatData';
import { clientOf, isAllowed, mayWrite, seed } from '../support/rules';

test('with read receipts off, a cursor can say delivered and not read', async () => {
  await seed({ [paths.account('owner')]: { suspension: null, hidesReadReceipts: true } });
  const mayMark = (readUpTo) =>
    mayWrite('owner', paths.cursor(CHAT, 'owner'), {
      conversationId: CHAT,
      participantIds: ['owner', 'peer'],
      userId: 'owner',
      deliveredUpTo: new Date(2000),
      readUpTo: new Date(readUpTo),
      updatedAt: serverTimestamp(),
    });
  expect([await mayMark(2000), await mayMark(0), await mayMark(1)]).toEqual([false, true, false]);
});

test('someone who has left a group lists only the deletions of messages from before then', async () => {
  const leftAt = new Date(5000);
  await seed({
    [paths.member('group-1', 'peer')]: { userId: 'peer', ended: 'left', updatedAt: leftAt },
  });
  const mayList = (userId, ...filters) =>
    isAllowed(
      getDocs(
        query(collection(clientOf(userId), collections.messages('group-1')), ...filters, limit(10)),
      ),
    );
  const deleted = where('content.kind', '==', 'deleted');
  const upTo = (at) => where('createdAt', '<=', new Date(at));
  expect([
    await mayList('peer', deleted, upTo(4000)),
    await mayList('peer', deleted, upTo(6000)),
    await mayList('peer', upTo(4000)),
    await mayList('stranger', deleted, upTo(4000)),
  ]).toEqual([true, false, false, false]);
});
