import { setMoneyPaused } from '@functions/admin/remedies';
import { must } from '../../dev/samples/builders';
import { newBill } from '../support/chatMoney';
import { eventually } from '../support/eventually';
import { post } from '../support/groups';
import { startPhone } from '../support/headlessPhone';
import { balanceOf, fund, newChat, newMember, PIN } from '../support/fixtures';
import { newMemberOf, newProject } from '../support/money';
import { startFunctionsHost } from '../support/simulation/functionsHost';

async function payersPhone() {
  const [payer, payee] = await Promise.all([newMember({ balanceIqd: 5000 }), newMember()]);
  const phone = await startPhone(payer);
  const pay = (pin = PIN) =>
    phone.member.wallet.transfer({ payeeId: payee.id, amountIqd: 3000, note: '' }, pin);
  return { payer, payee, phone, pay };
}

test('a lost reply, a restart and a retry give one debit and the first receipt', async () => {
  const { payer, payee, phone, pay } = await payersPhone();
  phone.proxy.set('one-way');
  void pay();
  await eventually(async () => expect(await balanceOf(payee)).toBe(3000));
  expect(JSON.stringify([phone.device.storage.rows, [...phone.device.secrets]])).not.toContain(
    `"${PIN}`,
  );

  await phone.restart();
  expect(phone.wallet.payment).toMatchObject({ intent: { amountIqd: 3000 }, outcome: null });
  phone.goOnline();
  await phone.synced();
  expect((await pay()).reason).toBe('payment-in-progress');
  await eventually(() =>
    expect(phone.wallet.payment.outcome).toMatchObject({ ok: true, value: { amountIqd: -3000 } }),
  );
  expect([await balanceOf(payer), await balanceOf(payee)]).toEqual([2000, 3000]);
});

test('the app hears of the operator’s pause, and of its end', async () => {
  const project = newProject();
  const host = await startFunctionsHost(project);
  const route = { projectId: project.projectId, functionsPort: host.port };
  const phone = await startPhone(await newMemberOf(project, { pin: undefined }), undefined, route);
  await setMoneyPaused(project, true);
  phone.member.wallet.watchPause();
  await eventually(() => expect(phone.wallet.isPaused).toBe(true));
  await setMoneyPaused(project, false);
  await eventually(() => expect(phone.wallet.isPaused).toBe(false));
  host.close();
});

test('a request that never arrived is "Checking", then not paid, and can be made anew', async () => {
  const { payee, phone, pay } = await payersPhone();
  phone.proxy.set('down');
  must(await pay());
  phone.member.wallet.payments.acknowledge();
  expect(phone.wallet.payment.outcome).toBeNull();

  phone.goOnline();
  await eventually(() => expect(phone.wallet.payment.outcome?.reason).toBe('payment-abandoned'));
  phone.member.wallet.payments.acknowledge();
  must(await pay());
  expect(await balanceOf(payee)).toBe(3000);
});

test('money is not queued offline, and a double tap pays once', async () => {
  const { payee, phone, pay } = await payersPhone();
  phone.goOffline();
  expect([(await pay()).reason, phone.wallet.payment]).toEqual(['offline', null]);
  phone.goOnline();
  await phone.synced();
  expect((await Promise.all([pay(), pay()])).map(({ ok }) => ok)).toEqual([true, false]);
  expect(await balanceOf(payee)).toBe(3000);
});

test('transactions page back with none missed while new ones arrive', async () => {
  const { payer, phone } = await payersPhone();
  await Promise.all(Array.from({ length: 35 }, () => fund(payer.id, 250)));
  await phone.app.session.signOut();
  await phone.signInAs(payer);
  await eventually(() => expect(phone.wallet.statement.entries).toHaveLength(30));

  phone.member.wallet.statement.loadOlder();
  await fund(payer.id, 999);
  await eventually(() => {
    const { entries, hasOlder } = phone.wallet.statement;
    expect([entries.map(({ amountIqd }) => amountIqd), hasOlder]).toEqual([
      [999, ...Array(35).fill(250), 5000],
      false,
    ]);
  });
});

test('only real money raises the money banner, its sound and its mark in the tray', async () => {
  const { payer, payee, pay } = await payersPhone();
  const chatId = await newChat(payer, payee);
  const shop = await startPhone(payee);
  const toast = () => shop.app.toasts.getState().toast;
  await post(chatId, payer, 'Payment: 3,000 IQD');
  await eventually(() => expect(toast().body).toBe('Payment: 3,000 IQD'));
  expect([Boolean(toast().isMoney), shop.device.moneyTones]).toEqual([false, 0]);

  must(await pay());
  await eventually(() =>
    expect(shop.chats.summaries[chatId].lastMessage.content.kind).toBe('payment'),
  );
  await eventually(() => expect(toast()).toMatchObject({ title: 'Money received', isMoney: true }));
  expect(shop.device.moneyTones).toBe(1);

  shop.app.attention.setState({ isInForeground: false });
  await post(chatId, payer, '💰 Money received');
  await fund(payee.id, 500);
  await eventually(() => expect(shop.device.tray.shown.size).toBe(2));
  const marked = [...shop.device.tray.shown.values()].filter((shown) =>
    JSON.stringify(shown).includes('💰'),
  );
  expect(marked).toMatchObject([{ title: '💰 Wallet topped up' }]);
});

test('bills that wait for a member are found behind 30 newer ones', async () => {
  const [member, ...friends] = await Promise.all([1, 2, 3, 4].map(() => newMember()));
  const chatIds = await Promise.all(friends.map((friend) => newChat(member, friend)));
  await Promise.all(friends.map((friend, at) => newBill(friend, chatIds[at], [member], 500)));
  for (let round = 0; round < 10; round += 1)
    await Promise.all(friends.map((friend, at) => newBill(member, chatIds[at], [friend], 250)));
  const phone = await startPhone(member);
  phone.member.wallet.chatMoney.dueBills.watch();
  await eventually(() => expect(phone.wallet.dueBills.entries).toHaveLength(3));
});
