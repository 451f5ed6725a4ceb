import { must } from '../../dev/samples/builders';
import { eventually } from '../support/eventually';
import { startPhone } from '../support/headlessPhone';
import { heldOf, newAgent, newGift, newWithdrawal, signed } from '../support/money';
import { balanceOf, newChat, newMember, PIN } from '../support/fixtures';

test('a gift tapped twice at once is paid once, and again when it is sent later', async () => {
  const [giver, friend, gift] = await Promise.all([
    newMember({ balanceIqd: 5000 }),
    newMember(),
    newGift(1000),
  ]);
  const phone = await startPhone(giver);
  const give = () =>
    phone.member.wallet.gifts.give(
      { gift, recipientId: friend.id, target: { kind: 'chat', peerId: friend.id } },
      PIN,
    );
  expect(await Promise.all([give(), give()])).toMatchObject([
    { value: 'given' },
    { reason: 'payment-in-progress' },
  ]);
  expect(await balanceOf(friend)).toBe(1000);
  must(await give());
  expect(await balanceOf(friend)).toBe(2000);

  phone.proxy.set('down');
  expect(must(await give())).toBe('checking');
});

test('a withdrawal whose reply was lost gives its code after a restart, and is held once', async () => {
  const member = await newMember({ balanceIqd: 5000 });
  const phone = await startPhone(member);
  phone.proxy.set('one-way');
  void phone.member.wallet.withdraw(2000, PIN);
  await eventually(async () => expect(await heldOf(member)).toBe(2000));

  await phone.restart();
  phone.goOnline();
  await eventually(() => expect(phone.wallet.payment.outcome.value.code).toMatch(/^\d{6}$/));
  expect((await phone.member.wallet.withdraw(2000, PIN)).reason).toBe('payment-in-progress');
  expect(await heldOf(member)).toBe(2000);
});

test('an agent whose request never arrived learns that the withdrawal was not completed', async () => {
  const [agent, member] = await Promise.all([newAgent(5000), newMember({ balanceIqd: 5000 })]);
  const [phone, hold] = await Promise.all([startPhone(agent), newWithdrawal(member, 2000)]);
  phone.proxy.set('down');
  must(
    await phone.member.agents.cashOut(
      { memberId: member.id, holdId: hold.id, amountIqd: 2000 },
      PIN,
    ),
  );
  expect(phone.wallet.payment).toMatchObject({ intent: { kind: 'cashOut' }, outcome: null });
  phone.goOnline();
  await eventually(() => expect(phone.wallet.payment.outcome.reason).toBe('payment-abandoned'));
  expect([await balanceOf(member), await heldOf(member)]).toEqual([5000, 2000]);
});

test('money that came while the app was closed is announced once, and older money never', async () => {
  const [payer, payee] = await Promise.all([
    newMember({ balanceIqd: 5000, displayName: 'علي' }),
    newMember({ balanceIqd: 250 }),
  ]);
  const phone = await startPhone(payee);
  await phone.hasSaved('cache/activity');
  expect(phone.app.toasts.getState().toast).toBeNull();

  phone.kill();
  const { refId } = must(
    await payer.act('wallet.transfer', signed({ payeeId: payee.id, amountIqd: 2000, note: '' })),
  );
  await phone.launch();
  phone.app.attention.setState({ isInForeground: false });
  await eventually(() =>
    expect([...phone.device.tray.shown.values()]).toMatchObject([
      {
        title: '💰 Money received',
        body: `2,000\u00a0IQD from \u2068علي\u2069 (\u2066@${payer.username}\u2069)`,
        route: { name: 'Receipt', params: { entry: { refId } } },
      },
    ]),
  );
});

test('a payment in a chat is announced once, from the ledger', async () => {
  const [payer, payee] = await Promise.all([newMember({ balanceIqd: 5000 }), newMember()]);
  const phone = await startPhone(payee);
  await phone.hasSaved('cache/activity');
  phone.app.attention.setState({ isInForeground: false });
  const pay = async () =>
    must(
      await payer.act('wallet.transfer', signed({ payeeId: payee.id, amountIqd: 250, note: '' })),
    );
  const placesTold = () => [...phone.device.tray.shown.values()].map(({ route }) => route.name);

  await pay();
  await eventually(() => expect(placesTold()).toEqual(['Receipt']));
  await newChat(payer, payee);
  await pay();
  const { store } = phone.app.session.store.getState().member.activity;
  await eventually(() => expect(store.getState().activity.entries).toHaveLength(2));
  await eventually(() => expect(placesTold()).toEqual(['Receipt', 'Receipt']));
});
