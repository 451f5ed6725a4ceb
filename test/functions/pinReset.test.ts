import { paths } from '@domain/paths';
import { DAY_MS } from '@domain/time';
import { handlers } from '@functions/handlers';
import { passGate } from '@functions/platform/gate';
import { act, must } from '../../dev/samples/builders';
import {
  anotherCode,
  codesSentTo,
  newMember,
  newNumber,
  PIN,
  read,
  server,
  serverAt,
} from '../support/fixtures';

const NEW_PIN = '135790';
const START = Date.now();
const onDay = (days, offsetMs = 0) => serverAt(START + days * DAY_MS + offsetMs);

async function proofOf(value, on) {
  const address = { kind: value.includes('@') ? 'email' : 'phone', value };
  // Within a minute it is refused, and the code that began the wait is still good.
  await act(on, null, 'requestCode', { address, language: 'en' });
  return { address, code: (await codesSentTo(value))[0] };
}

const reset = async (address, on, newPin) =>
  act(on, null, 'account.resetPin', { ...(await proofOf(address, on)), newPin });
const tryPin = async (member, pin, on) =>
  (await member.act('account.setTwoFactor', { pin, enabled: true }, on)).reason;

test('a reset needs a right code, tells nothing without one, and waits a full 7 days', async () => {
  const member = await newMember({ pin: PIN });
  for (const phone of [member.phone, newNumber()]) {
    const { address, code } = await proofOf(phone, onDay(-1));
    expect(
      (await act(onDay(-1), null, 'account.resetPin', { address, code: anotherCode(code) })).reason,
    ).toBe('code-wrong');
  }
  expect((await reset(member.phone, onDay(0), NEW_PIN)).ok).toBe(false);

  const waiting = { readyAt: START + 7 * DAY_MS };
  expect(must(await reset(member.phone, onDay(0)))).toEqual(waiting);
  expect((await reset(member.phone, onDay(7, -1), NEW_PIN)).ok).toBe(false);
  expect(must(await reset(member.phone, onDay(7, -1)))).toEqual(waiting);
  expect(await tryPin(member, PIN, onDay(7))).toBeUndefined();

  const proof = await proofOf(member.phone, onDay(7));
  const finish = (newPin) => act(onDay(7), null, 'account.resetPin', { ...proof, newPin });
  expect((await finish()).reason).toBe('pin-new-required');
  expect(must(await finish('١٣٥٧٩٠')).token).toEqual(expect.any(String));
  expect((await finish('000000')).reason).toBe('code-expired');
  expect([await tryPin(member, PIN, onDay(7)), await tryPin(member, NEW_PIN, onDay(7))]).toEqual([
    'pin-wrong',
    undefined,
  ]);
});

test('a reset cannot be finished once stopped, once a week late, or through the other address', async () => {
  const member = await newMember({ pin: PIN });
  const email = `${member.username}@example.com`;
  must(await member.act('account.addAddress', { ...(await proofOf(email, server)), pin: PIN }));

  must(await reset(member.phone, onDay(0)));
  expect((await reset(email, onDay(8), NEW_PIN)).reason).toBe('pin-reset-cancelled');
  expect((await reset(member.phone, onDay(14), NEW_PIN)).reason).toBe('pin-reset-cancelled');
  must(await member.act('account.cancelPinReset', {}));
  expect((await reset(member.phone, onDay(8), NEW_PIN)).reason).toBe('pin-reset-cancelled');
  expect(await tryPin(member, PIN, server)).toBeUndefined();
});

test('finishing a reset ends every session but the one that finished it', async () => {
  const member = await newMember({ pin: PIN });
  const from = (authTime, action, input) =>
    passGate(onDay(7), handlers, { userId: member.id, ip: 'a', authTime }, { action, input });
  must(await reset(member.phone, onDay(0)));
  const proof = await proofOf(member.phone, onDay(7));
  expect(must(await from(100, 'account.resetPin', { ...proof, newPin: NEW_PIN }))).toEqual({
    token: null,
  });

  const { before } = (await read(paths.account(member.id))).endedSessions;
  const answers = await Promise.all(
    [100, 101, before - 1, before].map((authTime) => from(authTime, 'account.checkSession', {})),
  );
  expect(answers.map(({ reason }) => reason)).toEqual([
    undefined,
    'session-ended',
    'session-ended',
    undefined,
  ]);
});
