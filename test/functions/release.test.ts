// The release entry with no stand-in, on the SMTP server in ISTIKAN_TEST_MAIL and the Kannel in
// ISTIKAN_TEST_SMS.
import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CALLABLE_NAMES } from '@domain/api';
import { describeCode } from '@functions/account/codeWording';
import { must } from '../../dev/samples/builders';
import { readMail } from '../../dev/server/mailSink';
import { eventually } from '../support/eventually';
import { newNumber, newUsername, ports, yearsAgo } from '../support/fixtures';
import { installRelease } from '../support/release';

const { inbox: mailFolder, ...mail } = JSON.parse(process.env.ISTIKAN_TEST_MAIL ?? '{}');
const { inbox: carrierLog, ...sms } = JSON.parse(process.env.ISTIKAN_TEST_SMS ?? '{}');
const pepper = randomBytes(32).toString('hex');

const newPhone = () => ({ kind: 'phone', value: newNumber() });
const newEmail = () => ({ kind: 'email', value: `${randomUUID()}@example.com` });

// fakesmsc prints each SMS as its UCS-2 bytes, encoded as in a query.
function smsTo(number) {
  const line = readFileSync(carrierLog, 'latin1').split(`<${sms.from} ${number} ucs-2 `)[1];
  const bytes = unescape(/^(.*)>\n/.exec(line)[1].replaceAll('+', ' '));
  return { text: Buffer.from(bytes, 'latin1').swap16().toString('utf16le') };
}

async function mailTo(address) {
  const raw = readdirSync(mailFolder)
    .map((name) => readFileSync(path.join(mailFolder, name), 'utf8'))
    .find((letter) => letter.includes(`To: ${address}`));
  const { subject, text } = await readMail(Buffer.from(raw));
  return { subject, text: text.replaceAll('\r', '').trim() };
}

async function signIn({ request }, address, language) {
  must(await request('requestCode', { address, language }));
  const received = await eventually(() =>
    (address.kind === 'phone' ? smsTo : mailTo)(address.value),
  );
  const [code] = /\d{6}/.exec(received.text);
  const { token } = must(await request('verifyCode', { address, code }));
  const reply = await fetch(
    `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=any`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token }),
    },
  );
  const { idToken } = await reply.json();
  const act = (action, input) => request(action, input, idToken);
  const profile = { displayName: 'زينب', username: newUsername(), birthDate: yearsAgo(30) };
  must(await act('account.createProfile', profile));
  return { received, code, act };
}

(mailFolder && carrierLog ? describe : describe.skip)('the built functions', () => {
  let release, whole;
  beforeAll(async () => {
    release = await installRelease();
    whole = await release.start({ pepper, mail, sms });
  });
  afterAll(() => release?.remove());

  test('list every function for a deploy, and keep the pepper from those that open files', async () => {
    const { endpoints, params } = await release.describe();
    expect(params.map(({ name }) => name)).toEqual(['ISTIKAN_SETTINGS', 'ISTIKAN_MEDIA_SETTINGS']);
    expect(Object.keys(endpoints)).toEqual([
      ...CALLABLE_NAMES,
      'encode',
      'rollUpReactions',
      'rollUpTallies',
      'sweep',
      'reconcile',
    ]);
    for (const [name, endpoint] of Object.entries(endpoints)) {
      const opensFiles = ['media', 'encode'].includes(name);
      expect(endpoint).toMatchObject({
        maxInstances: expect.any(Number),
        secretEnvironmentVariables: [
          { key: opensFiles ? 'ISTIKAN_MEDIA_SETTINGS' : 'ISTIKAN_SETTINGS' },
        ],
        serviceAccountEmail: opensFiles
          ? 'istikan-media@{{ params.PROJECT_ID }}.iam.gserviceaccount.com'
          : null,
      });
    }
  });

  test('start from their own folder alone, and have sharp but do not wait for it', () => {
    const outside = whole.loadedFiles.filter((file) => !file.startsWith(release.folder));
    expect(outside.map((file) => path.basename(file))).toEqual(['releaseHost.cjs']);
    expect(whole.loadedFiles.filter((file) => file.includes('/sharp/'))).toEqual([]);
    execFileSync(process.execPath, ['--eval', 'require("sharp")'], { cwd: release.folder });
  });

  test.each(['ar', 'ckb', 'en'])('sign a member in by SMS, worded in %s', async (language) => {
    const { received, code } = await signIn(whole, newPhone(), language);
    expect(received.text).toBe(describeCode(code, language).text);
    expect(whole.log()).not.toContain(code);
  });

  test.each(['ar', 'ckb', 'en'])('sign a member in by mail, worded in %s', async (language) => {
    const { received, code } = await signIn(whole, newEmail(), language);
    expect(received).toEqual(describeCode(code, language));
  });

  test('say that a service left unset is unavailable, while the rest works', async () => {
    const mailOnly = await release.start({ pepper, mail });
    const { act } = await signIn(mailOnly, newEmail(), 'ar');
    const replies = await Promise.all([
      act('requestCode', { address: newPhone(), language: 'ar' }),
      act('media.startUpload', { kind: 'image', sizeBytes: 1000 }),
      act('calls.getIceServers', {}),
    ]);
    expect(replies.map(({ reason }) => reason)).toEqual([
      'sms-unavailable',
      'media-unavailable',
      'calls-unavailable',
    ]);
  });

  test('report a password that a server refuses as an undelivered code, and never log it', async () => {
    const password = 'not-the-password';
    const { request, log } = await release.start({
      pepper,
      mail: { ...mail, auth: { user: 'istikan', pass: password } },
      sms: { ...sms, password },
    });
    for (const address of [newPhone(), newEmail()]) {
      const reply = await request('requestCode', { address, language: 'ar' });
      expect(reply.reason).toBe('code-undelivered');
    }
    await eventually(() => expect(log()).toMatch(/gateway answered 403[^]*Invalid login: 535/));
    expect(log()).not.toContain(password);
  });

  test.each([
    [undefined, /No value found for secret parameter \W+ISTIKAN_SETTINGS/],
    [{ mail: { ...mail, host: undefined } }, /at pepper[^]*at mail\.host/],
  ])(
    'serve nothing while a required setting is missing, and name it (%#)',
    async (settings, words) => {
      const { request, log } = await release.start(settings);
      const reply = await request('requestCode', { address: newEmail(), language: 'ar' });
      expect(reply).toEqual({ status: 500 });
      await eventually(() => expect(log()).toMatch(words));
    },
  );
});
