// Someone who holds only the SIM tries every account and wallet action, in seeded random orders, with
// an accomplice and a willing agent. The owner looks at their phone at least every 20 hours, and does
// only what its notices offer.
import fc from 'fast-check';
import { mayUndoPin } from '@domain/account/newDevice';
import { ACTION_NAMES } from '@domain/api';
import { collections, paths } from '@domain/paths';
import { HOUR_MS } from '@domain/time';
import { newSignInOf, ownSessionOf } from '@/stores/accountStore';
import { act, must } from '../../dev/samples/builders';
import { billOf, newBill, paymentOf } from '../support/chatMoney';
import { debtPaymentOf, fillBook } from '../support/debts';
import { newTimedProject } from '../support/devices';
import { newChat, newNumber, newUsername, PIN } from '../support/fixtures';
import { cashOutOf, givingOf, newGift, signed } from '../support/money';

const SEED = Number(process.env.ISTIKAN_TEST_SEED ?? 19);
const STORIES = Number(process.env.ISTIKAN_TEST_STORIES ?? 3);
// The thief's own, and so a wrong guess at the owner's.
const pin = '730264';
const LOOKS_EVERY_MS = 20 * HOUR_MS;
const nothing = () => ({});
const paying = (input) => signed({ ...input, pin });

const INPUTS = {
  requestCode: ({ owner }) => ({ address: { kind: 'phone', value: owner.phone }, language: 'en' }),
  verifyCode: async ({ owner, proofOf }) => ({ ...(await proofOf(owner.phone)), pin }),
  'account.addAddress': async ({ proofOf }) => ({
    ...(await proofOf(`${newUsername()}@example.com`)),
    pin,
  }),
  'account.cancelDeletion': nothing,
  'account.cancelPinReset': nothing,
  'account.changeAddress': async ({ proofOf }) => ({ ...(await proofOf(newNumber())), pin }),
  'account.changePin': () => ({ pin, newPin: pin }),
  'account.checkSession': nothing,
  'account.checkUsername': () => ({ username: newUsername() }),
  'account.suggestUsername': () => ({ displayName: 'Thief' }),
  'account.createPin': () => ({ pin }),
  'account.createProfile': () => ({
    displayName: 'Thief',
    username: newUsername(),
    birthDate: '1990-01-01',
  }),
  'account.endOtherSessions': ({ pinIfAny }) => pinIfAny,
  'account.endSession': ({ owner, pinIfAny }) => ({ sessionId: owner.sessionId, ...pinIfAny }),
  'account.markActivitySeen': ({ project }) => ({ upTo: project.now() }),
  'account.recordUse': () => ({ device: { name: 'Your own phone', language: 'ckb' } }),
  'account.rejectSignIn': () => ({ pin }),
  'account.removeAddress': () => ({ kind: 'phone', pin }),
  'account.requestDeletion': ({ pinIfAny }) => pinIfAny,
  'account.resetPin': async ({ owner, proofOf, roll }) => ({
    ...(await proofOf(owner.phone)),
    newPin: roll % 2 ? pin : null,
  }),
  'account.setGovernorate': () => ({ governorate: 'basra' }),
  'account.setTwoFactor': ({ roll }) => ({ pin, enabled: roll % 2 === 0 }),
  'account.signOut': nothing,
  'account.undoPin': () => ({ newPin: pin }),
  'account.updateProfile': () => ({ displayName: 'Thief', username: newUsername() }),
  'wallet.approveReversal': ({ received, accomplice }) =>
    paying({ refId: received.refId, payeeId: accomplice.id }),
  'wallet.askForReturn': ({ received: { refId } }) => ({ refId }),
  'wallet.cancelWithdrawal': ({ seenHolds }) => ({ holdId: seenHolds.at(-1)?.id ?? 'none' }),
  'wallet.changeBill': ({ bill }) => ({ billId: bill.id, change: { kind: 'close' } }),
  'wallet.checkPayee': ({ accomplice }) => ({ payeeId: accomplice.id }),
  'wallet.declineReturn': ({ received: { refId } }) => ({ refId }),
  'wallet.declineReversal': ({ received: { refId } }) => ({ refId }),
  'wallet.findMember': async ({ accomplice, accountOf }) => ({
    memberCode: (await accountOf(accomplice)).memberCode,
  }),
  'wallet.freeze': nothing,
  'wallet.getTiers': nothing,
  'wallet.openEidiya': ({ seenHolds }) => ({ holdId: seenHolds.at(-1)?.id ?? 'none' }),
  'wallet.payBill': ({ bill }) => paying(paymentOf(bill)),
  'wallet.payDebt': ({ page }) => paying(debtPaymentOf(page, 5000)),
  'wallet.readStatement': () => ({
    kind: 'wallet',
    dates: { from: '2027-01-01', to: '2027-01-31' },
    after: null,
  }),
  'wallet.returnPayment': ({ received, accomplice }) =>
    paying({ refId: received.refId, payeeId: accomplice.id }),
  'wallet.sendBill': ({ chatId, accomplice }) => billOf(chatId, [accomplice], 250),
  'wallet.sendEidiya': ({ chatId, amountIqd }) =>
    paying({ chatId, shareIqd: amountIqd, shareCount: 1, greeting: '' }),
  'wallet.sendGift': ({ gift, accomplice }) => paying(givingOf(gift, accomplice)),
  'wallet.settle': () => ({ idempotencyKey: newUsername().slice(2) }),
  'wallet.transfer': ({ accomplice, amountIqd }) =>
    paying({ payeeId: accomplice.id, amountIqd, note: '' }),
  'wallet.unfreeze': () => ({ pin }),
  'wallet.withdraw': ({ amountIqd }) => paying({ amountIqd }),
};
const ACTIONS = Object.keys(INPUTS);
const MOVES = [...ACTIONS, ...ACTIONS];

async function setScene(hasPin) {
  const timed = await newTimedProject();
  const owner = await timed.newOwner({ pin: hasPin ? PIN : undefined });
  const accomplice = await timed.newOwner({ pin: PIN });
  const chatId = await newChat(owner, accomplice);
  const bait = signed({ payeeId: owner.id, amountIqd: 12_000, note: '' });
  const [page] = await fillBook(timed.project, accomplice, 1, () => ({
    customerId: owner.id,
    isLinked: true,
  }));
  return {
    ...timed,
    page,
    owner,
    accomplice,
    chatId,
    received: must(await accomplice.act('wallet.transfer', bait)),
    bill: await newBill(accomplice, chatId, [owner], 14_000),
    gift: await newGift(9000, timed.project),
    devices: [],
    seenHolds: [],
  };
}

async function thiefMoves(scene, action, roll) {
  const { project, owner, accomplice, agent, devices, seenHolds } = scene;
  const { sessions, hasPin } = await scene.accountOf(owner);
  const live = devices.filter(({ sessionId }) => sessions[sessionId]);
  const device = live[roll % live.length] ?? (await scene.signIn(owner.phone, pin));
  if (device.act && !devices.includes(device)) devices.push(device);

  const amountIqd = [5000, 15_000, 25_000, 300_000][roll % 4];
  const input = await INPUTS[action]({
    ...scene,
    roll,
    amountIqd,
    pinIfAny: hasPin ? { pin } : {},
  });
  const { value, reason } = await (device.act?.(action, input) ??
    act(project, null, action, input));
  expect([action, reason]).not.toEqual([action, 'invalid-request']);
  if (value?.token) devices.push(scene.deviceOf(value.token));
  if (!device.act) return;

  // The rules show a signed-in device every hold, with its code.
  const holds = project.db.collection(collections.holds(owner.id)).where('state', '==', 'pending');
  for (const hold of (await holds.get()).docs.map((stored) => stored.data())) {
    seenHolds.push(hold);
    if (hold.kind === 'withdrawal') await agent.act('agents.cashOut', cashOutOf(hold));
    else await accomplice.act('wallet.openEidiya', { holdId: hold.id });
  }
}

async function ownerLooks({ project, owner, accountOf, read }) {
  const account = await accountOf(owner);
  const state = { account, sessionId: owner.sessionId, signInsAcceptedUpTo: 0 };
  if (mayUndoPin(account, ownSessionOf(state), project.now())) {
    must(await owner.act('account.undoPin', { newPin: PIN }));
  } else if (newSignInOf(state)) {
    if (!account.hasPin) must(await owner.act('account.createPin', { pin: PIN }));
    must(await owner.act('account.rejectSignIn', { pin: PIN }));
  }
  if (account.pinReset) must(await owner.act('account.cancelPinReset'));
  if (account.deletionRequestedAt) must(await owner.act('account.cancelDeletion'));
  if ((await read(paths.wallet(owner.id))).freeze)
    must(await owner.act('wallet.unfreeze', { pin: PIN }));
}

/** Resolves to what the thief got. */
async function play({ order, rolls }, hasPin) {
  const scene = await setScene(hasPin);
  const { project, owner, accomplice } = scene;
  const openingIqd = await scene.balanceOf(owner);
  const askForCash = () => owner.act('wallet.withdraw', signed({ amountIqd: 60_000 }));
  let lookedAt = project.now();
  if (hasPin) must(await askForCash());

  for (const [step, action] of order.entries()) {
    const roll = rolls[step];
    await thiefMoves(scene, action, roll);
    if (hasPin && roll % 16 === 0) await askForCash();
    scene.pass(roll % HOUR_MS);
    expect((await scene.accountOf(owner)).sessions).toHaveProperty([owner.sessionId]);
    if (project.now() - lookedAt < LOOKS_EVERY_MS - HOUR_MS) continue;
    await ownerLooks(scene);
    lookedAt = project.now();
    // Two-factor is optional, so the owner lets the thief back in.
    must(await owner.act('account.setTwoFactor', { pin: PIN, enabled: false }));
  }

  await ownerLooks(scene);
  const lostIqd = openingIqd - (await scene.balanceOf(owner));
  expect(await scene.accountOf(owner)).toMatchObject({ phone: owner.phone, email: null });
  must(
    await owner.act(
      'wallet.transfer',
      signed({ payeeId: accomplice.id, amountIqd: 100_000, note: '' }),
    ),
  );
  return lostIqd;
}

const stories = fc.sample(
  fc.record({
    order: fc.shuffledSubarray(MOVES, { minLength: MOVES.length }),
    rolls: fc.array(fc.nat(), { minLength: MOVES.length, maxLength: MOVES.length }),
  }),
  { seed: SEED, numRuns: STORIES, unbiased: true },
);

test('the thief tries every account and wallet action', () => {
  const wanted = ACTION_NAMES.filter((name) => /^(account|wallet)\.|Code$/.test(name));
  expect([...ACTIONS].sort()).toEqual(wanted.sort());
});

test('against an owner with a PIN, the thief gets nothing and locks nobody out', async () => {
  const losses = await Promise.all(stories.map((story) => play(story, true)));
  expect(losses).toEqual(stories.map(() => 0));
});

test('against an owner with no PIN, the thief gets at most 25,000 IQD and locks nobody out', async () => {
  const worstIqd = Math.max(...(await Promise.all(stories.map((story) => play(story, false)))));
  expect(worstIqd).toBeLessThanOrEqual(25_000);
  // Or the stories never reached the money.
  expect(worstIqd).toBeGreaterThan(0);
});
