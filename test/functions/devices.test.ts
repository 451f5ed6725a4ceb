import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { act, must } from '../../dev/samples/builders';
import { newTimedProject, reasonOf } from '../support/devices';
import { newNumber, PIN } from '../support/fixtures';
import { signed } from '../support/money';

const OTHER_PIN = '730264';
let project, agent, inbox, pass, proofOf, signIn, newOwner, accountOf, balanceOf;

beforeAll(async () => {
  ({ project, agent, inbox, pass, proofOf, signIn, newOwner, accountOf, balanceOf } =
    await newTimedProject());
});

const send = (device, amountIqd, pin = PIN) =>
  reasonOf(device.act('wallet.transfer', signed({ payeeId: agent.id, amountIqd, note: '', pin })));
const toldTo = (address) => inbox.filter(({ to }) => to === address).map(({ text }) => text);
const beginReset = async (address) =>
  must(await act(project, null, 'account.resetPin', await proofOf(address)));

async function addMail(owner, pin?) {
  const email = `${owner.username}@example.com`;
  must(await owner.act('account.addAddress', { ...(await proofOf(email)), pin }));
  return email;
}

/** Resolves to how long the lock lasts. */
async function lockOut(device) {
  const guess = () => device.act('wallet.unfreeze', { pin: OTHER_PIN });
  for (let tries = 0; tries < 4; tries += 1) expect(await reasonOf(guess())).toBe('pin-wrong');
  return (await guess()).retryAt - project.now();
}

describe('a first PIN', () => {
  test('from the device that was there before the money has no limit', async () => {
    const owner = await newOwner();
    must(await owner.act('account.createPin', { pin: PIN }));
    expect([await send(owner, 400_000), toldTo(owner.phone)]).toEqual(['ok', []]);
  });

  test('from a newer device lets 25,000 leave in 72 hours, even sent at once, and is told', async () => {
    const owner = await newOwner();
    const email = await addMail(owner);
    const newer = await signIn(owner.phone);
    pass(2 * DAY_MS);
    must(await newer.act('account.createPin', { pin: PIN }));
    const answers = await Promise.all([1, 2, 3].map(() => send(newer, 10_000)));
    expect(answers.sort()).toEqual(['new-pin-limit', 'ok', 'ok']);
    pass(72 * HOUR_MS - 1);
    expect([await send(newer, 5001), await send(newer, 5000)]).toEqual(['new-pin-limit', 'ok']);
    pass(1);
    expect(await send(newer, 300_000)).toBe('ok');
    expect(await reasonOf(owner.act('account.undoPin', { newPin: OTHER_PIN }))).toBe(
      'pin-undo-over',
    );
    for (const address of [owner.phone, email])
      expect(toldTo(address).at(-1)).toMatch(/^[^\d٠-٩]*جهاز جديد[^\d٠-٩]*$/);
  });

  test('is undone by an older device, though locked, and undoing does not refill the cap', async () => {
    const owner = await newOwner();
    const [second, third] = [await signIn(owner.phone), await signIn(owner.phone)];
    must(await third.act('account.createPin', { pin: PIN }));
    expect(await send(third, 25_000)).toBe('ok');
    expect(await reasonOf(third.act('account.undoPin', { newPin: PIN }))).toBe('pin-undo-over');
    must(await second.act('account.undoPin', { newPin: PIN }));
    expect(await send(second, 250)).toBe('new-pin-limit');
    await lockOut(second);

    must(await owner.act('account.undoPin', { newPin: OTHER_PIN }));
    expect([await send(second, 250), await send(owner, 400_000, OTHER_PIN)]).toEqual([
      'session-ended',
      'ok',
    ]);
  });

  test('may not be a run, a repeat or the birth date, and nor may a later one', async () => {
    const owner = await newOwner({ birthDate: '1994-03-17', balanceIqd: 0 });
    const tryEach = (acting) =>
      Promise.all(['123456', '000000', '170394'].map((pin) => reasonOf(acting(pin))));
    const reasons = ['pin-run', 'pin-repeats', 'pin-birth-date'];
    expect(await tryEach((pin) => owner.act('account.createPin', { pin }))).toEqual(reasons);
    must(await owner.act('account.createPin', { pin: PIN }));
    expect(await tryEach((newPin) => owner.act('account.changePin', { pin: PIN, newPin }))).toEqual(
      reasons,
    );
    await beginReset(owner.phone);
    pass(7 * DAY_MS);
    const proof = await proofOf(owner.phone);
    expect(await tryEach((newPin) => owner.act('account.resetPin', { ...proof, newPin }))).toEqual(
      reasons,
    );
    must(await owner.act('account.resetPin', { ...proof, newPin: OTHER_PIN }));
    expect(toldTo(owner.phone)).toHaveLength(2);
  });
});

describe('a lock', () => {
  test('lasts a day the fourth time in a row, until a right PIN ends the row', async () => {
    const owner = await newOwner({ pin: PIN });
    const lengths = [];
    for (let lock = 0; lock < 4; lock += 1) {
      lengths.push(await lockOut(owner));
      pass(lengths.at(-1));
    }
    expect(await send(owner, 250)).toBe('ok');
    expect([...lengths, await lockOut(owner)].map((ms) => ms / MINUTE_MS)).toEqual([
      30, 30, 30, 1440, 30,
    ]);
  });

  test('caused by a newer device binds it and sign-in, but not the owner', async () => {
    const owner = await newOwner({ pin: PIN });
    const intruder = await signIn(owner.phone);
    await lockOut(intruder);
    expect([
      await send(owner, 250),
      await send(intruder, 250),
      await reasonOf(signIn(owner.phone)),
    ]).toEqual(['ok', 'pin-locked', 'pin-locked']);
  });
});

describe('a session', () => {
  const end = (device, { sessionId }, pin?) =>
    reasonOf(device.act('account.endSession', { sessionId, pin }));

  test('is ended with the PIN', async () => {
    const lost = await newOwner({ pin: PIN });
    const fresh = await signIn(lost.phone);
    expect([await end(fresh, lost), await end(lost, fresh), await end(fresh, lost, PIN)]).toEqual([
      'pin-required',
      'pin-required',
      'ok',
    ]);
    expect(await send(lost, 250)).toBe('session-ended');
  });

  test('cannot end an older one on its first day, even by making a PIN for an empty wallet', async () => {
    const owner = await newOwner({ balanceIqd: 0 });
    const second = await signIn(owner.phone);
    expect(await end(second, owner)).toBe('device-too-new');
    expect(await reasonOf(second.act('account.endOtherSessions'))).toBe('device-too-new');
    expect(await end(second, await signIn(owner.phone))).toBe('ok');
    pass(DAY_MS);
    expect(await end(second, owner)).toBe('ok');

    const third = await signIn(owner.phone);
    must(await third.act('account.createPin', { pin: PIN }));
    expect(await end(third, second, PIN)).toBe('pin-too-new');
  });

  test('is neither pushed off the list nor starved of requests by other devices', async () => {
    const owner = await newOwner({ pin: PIN, balanceIqd: 0 });
    for (let count = 0; count < 21; count += 1)
      await (await signIn(owner.phone)).act('account.endOtherSessions');
    expect(Object.keys((await accountOf(owner)).sessions)).toHaveLength(20);
    must(await owner.act('account.endOtherSessions', { pin: PIN }));
    expect(Object.keys((await accountOf(owner)).sessions)).toEqual([owner.sessionId]);
  });

  test('takes the PIN to start once the account has been unused for 90 days', async () => {
    const owner = await newOwner({ pin: PIN, balanceIqd: 0 });
    pass(89 * DAY_MS);
    must(await owner.act('account.recordUse', { device: { name: 'Phone', language: 'en' } }));
    pass(89 * DAY_MS);
    expect(await reasonOf(signIn(owner.phone))).toBe('ok');
    pass(90 * DAY_MS);
    expect([await reasonOf(signIn(owner.phone)), await reasonOf(signIn(owner.phone, PIN))]).toEqual(
      ['pin-required', 'ok'],
    );
  });

  test('of an agent serves nobody while two-factor is off', async () => {
    const { id: memberId } = await newOwner({ balanceIqd: 0 });
    must(await agent.act('account.setTwoFactor', { pin: PIN, enabled: false }));
    const reason = await reasonOf(agent.act('agents.topUp', signed({ memberId, amountIqd: 250 })));
    must(await agent.act('account.setTwoFactor', { pin: PIN, enabled: true }));
    expect(reason).toBe('two-factor-required');
  });
});

describe('an address', () => {
  test('is changed by e-mail when the SIM is lost, and the old number opens an empty account', async () => {
    const owner = await newOwner({ pin: PIN });
    const [email, number] = [await addMail(owner, PIN), newNumber()];
    await beginReset(owner.phone);
    const fresh = await signIn(email);
    const proof = await proofOf(number);
    expect(await reasonOf(fresh.act('account.changeAddress', proof))).toBe('pin-required');
    must(await fresh.act('account.changeAddress', { ...proof, pin: PIN }));

    expect(await accountOf(owner)).toMatchObject({ phone: number, pinReset: null });
    expect((await signIn(number)).userId).toBe(owner.id);
    expect(await balanceOf({ id: (await signIn(owner.phone)).userId })).toBe(0);
    for (const address of [owner.phone, email, number])
      expect(toldTo(address).at(-1)).toContain('تغيّر');
  });

  test('is removed with the PIN, unless it is the last', async () => {
    const owner = await newOwner({ pin: PIN, balanceIqd: 0 });
    const remove = (kind, pin = PIN) => reasonOf(owner.act('account.removeAddress', { kind, pin }));
    await addMail(owner, PIN);
    expect([
      await remove('phone', OTHER_PIN),
      await remove('phone'),
      await remove('email'),
    ]).toEqual(['pin-wrong', 'ok', 'address-last']);
    expect((await signIn(owner.phone)).userId).not.toBe(owner.id);
  });
});

test('the code that began a reset still signs in, and changing the PIN ends the reset', async () => {
  const owner = await newOwner({ pin: PIN, balanceIqd: 0 });
  must(await owner.act('account.setTwoFactor', { pin: PIN, enabled: true }));
  const proof = await proofOf(owner.phone);
  must(await act(project, null, 'account.resetPin', proof));
  must(await act(project, null, 'verifyCode', { ...proof, pin: PIN }));
  expect((await accountOf(owner)).pinReset).not.toBeNull();
  must(await owner.act('account.changePin', { pin: PIN, newPin: OTHER_PIN }));
  expect((await accountOf(owner)).pinReset).toBeNull();
});
