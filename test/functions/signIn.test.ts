import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions';
import { CODES_PER_ADDRESS_PER_HOUR } from '@domain/account/code';
import { paths } from '@domain/paths';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { addressKey } from '@functions/account/addresses';
import { requestCode } from '@functions/account/requestCode';
import { runJobs } from '@functions/jobs';
import { consumeRateLimit, networkOf, perDay, perHour } from '@functions/platform/rateLimit';
import { act, must } from '../../dev/samples/builders';
import { newTimedProject } from '../support/devices';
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
import { outcomesAtOnce } from '../support/outcomes';

const phone = (value = newNumber()) => ({ kind: 'phone', value });
const email = () => ({ kind: 'email', value: `${randomUUID()}@example.com` });
const request = (address, on = server) => act(on, null, 'requestCode', { address, language: 'ar' });
const verify = (proof, on = server) => act(on, null, 'verifyCode', proof);
const userIdOf = (result) => JSON.parse(atob(must(result).token.split('.')[1])).uid;
const nextHour = () => Math.ceil(Date.now() / HOUR_MS) * HOUR_MS;

async function getCode(address, on = server) {
  must(await request(address, on));
  return { address, code: (await codesSentTo(address.value))[0] };
}

describe('a code', () => {
  test.each([phone, email])(
    'signs in once, and the next one reaches the same account',
    async (newAddress) => {
      const proof = await getCode(newAddress());
      const userId = userIdOf(await verify(proof));
      expect((await verify(proof)).reason).toBe('code-expired');
      expect(userIdOf(await verify(await getCode(proof.address)))).toBe(userId);
    },
  );

  test('is stored only as a hash', async () => {
    const { address, code } = await getCode(phone());
    const stored = await read(paths.code(addressKey(address)));
    expect(stored.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(stored)).not.toContain(code);
  });

  test('and its number may be typed in any digits, inside direction marks', async () => {
    const member = await newMember();
    must(await request(phone(`\u202a${member.phone}\u202c`)));
    const [latin] = await codesSentTo(member.phone);
    const code = latin.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    const address = phone(member.phone.replace('+964', '0'));
    expect(userIdOf(await verify({ address, code }))).toBe(member.id);
  });

  test('lasts five minutes', async () => {
    const sentAt = Date.now();
    const proof = await getCode(phone(), serverAt(sentAt));
    expect((await verify(proof, serverAt(sentAt + 5 * MINUTE_MS))).reason).toBe('code-expired');
    expect((await verify(proof, serverAt(sentAt + 5 * MINUTE_MS - 1))).ok).toBe(true);
  });

  test('allows five tries, however many arrive at once', async () => {
    const proof = await getCode(phone());
    const guess = () => verify({ ...proof, code: anotherCode(proof.code) });
    expect(await outcomesAtOnce(20, guess)).toEqual({ 'code-wrong': 4, 'code-expired': 16 });
    expect((await verify(proof)).reason).toBe('code-expired');
  });

  test('gives one token, however many ask at once', async () => {
    const proof = await getCode(phone());
    expect(await outcomesAtOnce(8, () => verify(proof))).toEqual({ ok: 1, 'code-expired': 7 });
  });

  test('is swept once it has expired, and not before', async () => {
    const [stale, fresh] = [phone(), phone()];
    must(await request(stale, serverAt(Date.now() - 6 * MINUTE_MS)));
    must(await request(fresh));
    await runJobs(server);
    expect(await read(paths.code(addressKey(stale)))).toBeUndefined();
    expect(await read(paths.code(addressKey(fresh)))).toBeDefined();
  });
});

describe('asking for codes', () => {
  test('gets the same reply with and without an account', async () => {
    const on = serverAt(Date.now());
    const member = await newMember({ pin: PIN });
    expect(await request(phone(member.phone), on)).toEqual(await request(phone(), on));
  });

  test('sends one a minute and six an hour to an address', async () => {
    const address = phone();
    const start = nextHour();
    const at = (minutes) => serverAt(start + minutes * MINUTE_MS);
    expect(await outcomesAtOnce(2, () => request(address, at(-30)))).toEqual({
      ok: 1,
      'code-too-soon': 1,
    });
    for (let minute = 0; minute < 6; minute += 1) {
      must(await request(address, at(minute)));
      expect((await request(address, at(minute + 0.9))).reason).toBe('code-too-soon');
    }
    expect(await request(address, at(6))).toMatchObject({
      reason: 'too-many-requests',
      retryAt: start + HOUR_MS,
    });
    expect(await codesSentTo(address.value)).toHaveLength(7);
  });

  test('sends twenty a day to an address', async () => {
    const [address, start] = [phone(), nextHour()];
    await consumeRateLimit(
      serverAt(start),
      `daily-codes-to:${addressKey(address)}`,
      perDay(20),
      19,
    );
    must(await request(address, serverAt(start)));
    expect(await request(address, serverAt(start + MINUTE_MS))).toMatchObject({
      reason: 'too-many-requests',
      retryAt: (Math.floor(start / DAY_MS) + 1) * DAY_MS,
    });
  });

  test('is capped for one IP address', async () => {
    const [on, ip] = [serverAt(nextHour()), randomUUID()];
    const ask = () => requestCode.run(on, { ip }, { address: phone(), language: 'en' });
    await consumeRateLimit(on, `codes-from:${ip}`, perHour(600), 599);
    expect([(await ask()).ok, (await ask()).reason]).toEqual([true, 'too-many-requests']);
  });

  test('counts an IPv6 subscriber as one address', () => {
    const addresses = [
      '2001:db8:1:2::7',
      '2001:DB8:1:ffff:0:0:0:1',
      '2001:db8:2::1',
      '::ffff:192.0.2.1',
    ];
    expect(addresses.map(networkOf)).toEqual([
      '2001:db8:1',
      '2001:db8:1',
      '2001:db8:2',
      '192.0.2.1',
    ]);
  });

  test.each([
    ['sms', phone, email],
    ['mail', email, phone],
  ])(
    'past the day’s cap on %s goes only to members, and is logged',
    async (service, newAddress, newOther) => {
      const { project, inbox, pass, signIn } = await newTimedProject();
      // To the day's start, so that the cap does not start again midway.
      pass(DAY_MS - (project.now() % DAY_MS));
      const on = { ...project, [service]: { ...project[service], dailyCap: 1 } };
      const [member, newcomer] = [newAddress(), newAddress()];
      await signIn(member.value);
      must(await request(newAddress(), on));
      inbox.length = 0;

      const log = jest.spyOn(logger, 'error').mockImplementation();
      const reply = must(await request(member, on));
      expect(reply.isForMembersOnly).toBe(true);
      expect(must(await request(newcomer, on))).toEqual(reply);
      expect(inbox.map(({ to }) => to)).toEqual([member.value]);
      expect(log.mock.calls[0][0]).toBe('The daily cap on codes is spent');
      log.mockRestore();
      must(await verify({ address: member, code: /\d{6}/.exec(inbox[0].text)[0] }, on));
      expect(must(await request(newOther(), on)).isForMembersOnly).toBeUndefined();
    },
  );

  test('says which service the operator has not set up', async () => {
    expect((await request(phone(), { ...server, sms: null })).reason).toBe('sms-unavailable');
    expect((await request(email(), { ...server, mail: null })).reason).toBe('mail-unavailable');
  });

  test('uses no allowance for a failed delivery, which is logged without the number', async () => {
    const address = phone();
    const log = jest.spyOn(logger, 'error').mockImplementation();
    const sender = { send: () => Promise.reject(new Error(`No route to ${address.value}`)) };
    const failing = { ...server, sms: { ...server.sms, sender } };
    for (let tries = 0; tries < CODES_PER_ADDRESS_PER_HOUR; tries += 1)
      expect((await request(address, failing)).reason).toBe('code-undelivered');
    expect(log.mock.calls[0][1].cause).toBe('Error: No route to [address]');
    expect((await request(address)).ok).toBe(true);
  });
});

describe('two-factor', () => {
  async function protectedMember() {
    const member = await newMember({ pin: '۴۸۲۹۱۳' });
    must(await member.act('account.setTwoFactor', { pin: '482913', enabled: true }));
    return { ...member, proof: await getCode(phone(member.phone)) };
  }

  test('issues no token until code and PIN both pass', async () => {
    const { proof } = await protectedMember();
    expect(await verify(proof)).toEqual({ ok: false, reason: 'pin-required' });
    expect(await verify({ ...proof, pin: '000000' })).toEqual({
      ok: false,
      reason: 'pin-wrong',
      triesLeft: 4,
    });
    expect((await verify({ ...proof, pin: '٤٨٢٩١٣' })).ok).toBe(true);
  });

  test('spends no PIN try on someone without the code', async () => {
    const { id, proof } = await protectedMember();
    await outcomesAtOnce(6, () =>
      verify({ ...proof, code: anotherCode(proof.code), pin: '000000' }),
    );
    expect(await read(paths.pinRecord(id))).toMatchObject({ wrongTries: 0, lockedUntil: null });
  });

  test('locks sign-in for 30 minutes after five wrong PINs', async () => {
    const { proof } = await protectedMember();
    const lockedAt = Date.now();
    await outcomesAtOnce(5, () => verify({ ...proof, pin: '000000' }, serverAt(lockedAt)));
    const retryAt = lockedAt + 30 * MINUTE_MS;
    const again = { ...(await getCode(proof.address, serverAt(retryAt - 1))), pin: PIN };
    expect(await verify(again, serverAt(retryAt - 1))).toEqual({
      ok: false,
      reason: 'pin-locked',
      retryAt,
    });
    expect((await verify(again, serverAt(retryAt))).ok).toBe(true);
  });
});

describe('adding the other identifier', () => {
  test('takes its code and the PIN, and then either one signs in', async () => {
    const member = await newMember({ pin: PIN });
    const proof = await getCode(email());
    expect((await member.act('account.addAddress', proof)).reason).toBe('pin-required');
    must(await member.act('account.addAddress', { ...proof, pin: PIN }));
    expect(userIdOf(await verify(await getCode(proof.address)))).toBe(member.id);
  });

  test('neither takes another account’s nor replaces the member’s own', async () => {
    const member = await newMember();
    const taken = email();
    must(await verify(await getCode(taken)));
    expect((await member.act('account.addAddress', await getCode(taken))).reason).toBe(
      'address-taken',
    );
    expect((await member.act('account.addAddress', await getCode(phone()))).reason).toBe(
      'address-already-set',
    );
  });
});
