import { paths } from '@domain/paths';
import { HOUR_MS } from '@domain/time';
import { findOrOpenAccount } from '@functions/account/openAccount';
import { act, must } from '../../dev/samples/builders';
import { callableUrl } from '../../dev/ports';
import { outcomesAtOnce } from '../support/outcomes';
import {
  newMember,
  newNumber,
  newUsername,
  PIN,
  ports,
  read,
  server,
  serverAt,
  suspend,
  yearsAgo,
} from '../support/fixtures';

const openAccount = () => findOrOpenAccount(server, { kind: 'phone', value: newNumber() });
const createProfile = (userId, overrides) =>
  act(server, userId, 'account.createProfile', {
    displayName: 'نور',
    username: newUsername(),
    birthDate: yearsAgo(30),
    ...overrides,
  });

describe('a profile', () => {
  test('gets a username that ten people want at once only once', async () => {
    const username = newUsername();
    const userIds = await Promise.all(Array.from({ length: 10 }, openAccount));
    expect(
      await outcomesAtOnce(10, (index) => createProfile(userIds[index], { username })),
    ).toEqual({
      ok: 1,
      'username-taken': 9,
    });
  });

  test.each([
    [{ username: 'istikan_help' }, 'username-taken'],
    [{ username: 'a/b' }, 'username-characters'],
    [{ displayName: 'x'.repeat(41) }, 'name-too-long'],
    [{ birthDate: yearsAgo(11) }, 'too-young'],
    [{ role: 'moderator' }, 'invalid-request'],
  ])('refuses %j as %s', async (overrides, reason) => {
    const userId = await openAccount();
    expect((await createProfile(userId, overrides)).reason).toBe(reason);
    expect(await read(paths.profile(userId))).toBeUndefined();
  });

  test('may have a username that Firestore would not take as an id', async () => {
    expect(
      (await createProfile(await openAccount(), { username: `__${newUsername()}__` })).ok,
    ).toBe(true);
  });

  test('of a teenager is for contacts only, shows no age, and cannot be made older', async () => {
    const teen = await newMember({ birthDate: yearsAgo(15) });
    await createProfile(teen.id, { birthDate: yearsAgo(40) });
    expect(new Set(Object.values(await read(paths.settings(teen.id))))).toEqual(
      new Set(['contacts']),
    );
    expect((await read(paths.account(teen.id))).birthDate).toBe(teen.birthDate);
    expect(JSON.stringify(await read(paths.profile(teen.id)))).not.toMatch(/birth|\+964/);
  });

  test('frees its old username when it takes a new one', async () => {
    const [member, other] = await Promise.all([newMember(), newMember()]);
    const check = async (username) => (await other.act('account.checkUsername', { username })).ok;
    const username = newUsername();
    expect(
      (await member.act('account.updateProfile', { displayName: 'A', username: other.username }))
        .reason,
    ).toBe('username-taken');
    must(await member.act('account.updateProfile', { displayName: 'A', username }));
    expect([await check(member.username), await check(username)]).toEqual([true, false]);
  });
});

describe('the PIN', () => {
  test('is replaced only by someone who knows it', async () => {
    const member = await newMember({ pin: PIN });
    const works = async (pin) =>
      (await member.act('account.setTwoFactor', { pin, enabled: false })).ok;
    expect((await member.act('account.createPin', { pin: '905817' })).reason).toBe(
      'pin-already-set',
    );
    expect(
      (await member.act('account.changePin', { pin: '000000', newPin: '905817' })).reason,
    ).toBe('pin-wrong');
    expect(await works('905817')).toBe(false);
    must(await member.act('account.changePin', { pin: PIN, newPin: '905817' }));
    expect([await works(PIN), await works('905817')]).toEqual([false, true]);
  });

  test('hashes differently for two members who chose the same one', async () => {
    const members = await Promise.all([newMember({ pin: PIN }), newMember({ pin: PIN })]);
    const [one, other] = await Promise.all(members.map(({ id }) => read(paths.pinRecord(id))));
    expect(one.pinHash).not.toBe(other.pinHash);
  });
});

describe('the gate', () => {
  const rename = (userId, on = server) =>
    act(on, userId, 'account.updateProfile', { displayName: 'A', username: newUsername() });

  test('refuses the signed-out, the half set up and the suspended', async () => {
    const member = await newMember();
    const until = Date.now() + HOUR_MS;
    await suspend(member, new Date(until));
    expect((await rename(null)).reason).toBe('signed-out');
    expect((await rename('has-a-token-but-no-account')).reason).toBe('signed-out');
    expect((await rename(await openAccount())).reason).toBe('profile-required');
    expect((await rename(member.id)).reason).toBe('suspended');
    expect((await rename(member.id, serverAt(until))).ok).toBe(true);
  });

  test('limits how often an action runs', async () => {
    const [member, on] = [await newMember(), serverAt(Date.now() + HOUR_MS)];
    for (let count = 0; count < 20; count += 1) must(await rename(member.id, on));
    expect((await rename(member.id, on)).reason).toBe('too-many-requests');
  });

  test.each([
    [{ action: 'wallet.settle', input: { idempotencyKey: 'a' } }, 'signed-out'],
    [{ action: 'wallet.settle', input: { idempotencyKey: 'a/b' } }, 'invalid-request'],
    [{ action: 'people.find', input: { query: 'someone' } }, 'invalid-request'],
    [{ action: 'constructor', input: {} }, 'invalid-request'],
    ['text', 'invalid-request'],
  ])('over HTTP answers %j with %s', async (data, reason) => {
    const reply = await fetch(callableUrl(ports, 'wallet'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ data }),
    });
    expect((await reply.json()).result.result).toEqual({ ok: false, reason });
  });
});
