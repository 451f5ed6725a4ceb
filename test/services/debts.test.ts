// A keeper's book through a day offline, lost replies and a second device.
import { newLine } from '@domain/debts/line';
import { withChanges } from '@/services/debts/bookChanges';
import { fillBook, linesOf } from '../support/debts';
import { eventually } from '../support/eventually';
import { newMember, server } from '../support/fixtures';
import { startPhone } from '../support/headlessPhone';

function bookOn({ member: { debts, userId } }) {
  const pending = Object.values(debts.changes.pending.getState());
  return withChanges(userId, debts.store.getState().debtPages, pending);
}

test('what is written offline outlasts a restart, arrives once, and reaches another device', async () => {
  const keeper = await newMember();
  await fillBook(server, keeper, 30);
  const phone = await startPhone(keeper);
  const pageId = 'new';
  const save = (name) =>
    phone.member.debts.changes.add({
      pageId,
      id: name,
      at: 0,
      customer: { name, quantity: 0, isRemoved: false },
    });
  const write = (kind, amountIqd) =>
    phone.member.debts.changes.add({
      pageId,
      line: newLine({ id: kind, kind, amountIqd }, Date.now()),
    });

  phone.goOffline();
  save('Abu Ai');
  write('took', 9000);
  write('cash', 2000);
  save('Abu Ali');
  await phone.hasSaved('Abu Ali');
  await phone.restart();
  const expected = { name: 'Abu Ali', owedIqd: 7000 };
  expect(bookOn(phone)[pageId]).toMatchObject(expected);

  const shownIqd = new Set();
  const { store, changes } = phone.member.debts;
  for (const one of [store, changes.pending])
    one.subscribe(() => shownIqd.add(bookOn(phone)[pageId].owedIqd));
  phone.goOnline();
  await phone.hasSentAll();
  expect([...shownIqd]).toEqual([7000]);
  expect(await linesOf({ keeperId: keeper.id, pageId })).toHaveLength(2);

  const other = await startPhone(keeper);
  other.member.debts.syncBook();
  await eventually(() => expect(other.member.debts.store.getState().hasWholeBook).toBe(true));
  expect(Object.keys(bookOn(other))).toHaveLength(31);
  expect(bookOn(other)[pageId]).toMatchObject(expected);
});
