import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { sumBy } from 'es-toolkit';
import { REGION } from '@domain/api';
import { convert } from '@functions/media/clean/ffmpeg';
import { adaptersFromSettings } from '@functions/platform/settings';
import { RESOURCES } from '@functions/resources';
import { readSettings } from '@/config/settings';
import { scrubEvent } from '@/utils/scrubEvent';

const pepper = 'p'.repeat(32);
const sms = {
  url: 'https://sms.example.com/cgi-bin/sendsms',
  username: 'u',
  password: 'p',
  from: 'Istikan',
  dailyCap: 9,
};

test('the app names each setting that is missing', () => {
  expect(() =>
    readSettings({ EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_FIREBASE_APP_ID: ' ' }),
  ).toThrow(/EXPO_PUBLIC_FIREBASE_APP_ID[\s\S]*EXPO_PUBLIC_FIREBASE_PROJECT_ID/);
});

test('the app’s build stops at a missing setting, and names it', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/build.ts', 'app'],
    {
      env: { EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_FIREBASE_APP_ID: '' },
      encoding: 'utf8',
    },
  );
  expect(status).toBe(1);
  expect(stderr).toMatch(/is not set\s+→ at EXPO_PUBLIC_FIREBASE_APP_ID/);
  expect(stderr).not.toContain('API_KEY');
});

test('.env.example lists all that the app needs', () => {
  const names = readFileSync('.env.example', 'utf8').match(/^\w+(?==)/gm);
  const filled = Object.fromEntries(
    names.map((name) => [name, name.includes('FIREBASE') ? 'x' : '']),
  );
  expect(readSettings(filled)).toMatchObject({ firebase: { projectId: 'x' }, sentryDsn: null });
});

test('the functions refuse settings that are unsafe or leave no way to sign in', () => {
  expect(() => adaptersFromSettings({ pepper })).toThrow('Sign-in needs');
  expect(() => adaptersFromSettings({ pepper: 'short', sms })).toThrow('pepper');
  expect(() =>
    adaptersFromSettings({ pepper, sms: { ...sms, url: 'http://sms.example.com' } }),
  ).toThrow('https');
  expect(adaptersFromSettings({ pepper, sms })).toMatchObject({
    mail: null,
    sms: { dailyCap: 9 },
  });
});

test('a bucket is named by its path, not by its host', () => {
  const media = {
    bucketUrl: 'https://istikan.files.example.com',
    accessKeyId: 'a',
    secretAccessKey: 's',
  };
  expect(() => adaptersFromSettings({ pepper, sms, media })).toThrow("the bucket's name");
});

test('all the functions at their most fit in 20 vCPU', () => {
  expect(
    sumBy(Object.values(RESOURCES), ({ cpu, maxInstances }) => cpu * maxInstances),
  ).toBeLessThanOrEqual(20);
});

test('a first deploy makes the database beside the functions', () => {
  expect(JSON.parse(readFileSync('firebase.json', 'utf8')).firestore.location).toBe(REGION);
});

test('ffmpeg is not handed the secret', async () => {
  const folder = mkdtempSync(`${tmpdir()}/istikan-`);
  writeFileSync(`${folder}/ffmpeg`, '#!/bin/sh\necho "$ISTIKAN_MEDIA_SETTINGS/$OTHER"', {
    mode: 0o755,
  });
  const environment = { PATH: folder, ISTIKAN_MEDIA_SETTINGS: pepper, OTHER: 'kept' };
  const replaced = jest.replaceProperty(process, 'env', environment);
  const printed = await convert('clip.mp4', []).finally(() => replaced.restore());
  rmSync(folder, { recursive: true });
  expect(printed).toEqual({ ok: true, value: '/kept\n' });
});

test('a crash report says where, and holds no number, code, PIN or message text', () => {
  const secret = '+9647700000123 482913 أحبك';
  const frame = { filename: 'outbox.ts', lineno: 7 };
  const scrubbed = scrubEvent({
    release: '0.1.0',
    message: secret,
    user: { username: secret },
    extra: { secret },
    request: { data: secret },
    breadcrumbs: [{ message: secret }],
    contexts: { device: { name: secret, model: 'A03' }, state: { secret } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: secret,
          stacktrace: { frames: [{ ...frame, vars: { secret } }] },
        },
      ],
    },
  });
  expect(JSON.stringify(scrubbed)).not.toMatch(/964|482913|أحبك/);
  expect(scrubbed).toMatchObject({
    release: '0.1.0',
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [frame] } }] },
  });
});
