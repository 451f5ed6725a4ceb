import { execFileSync } from 'node:child_process';
import { readSettings } from '@/config/settings';
import ar from '../../assets/locales/ar.json';
import ckb from '../../assets/locales/ckb.json';
import { QUIET_EXPO } from '../../dev/stack/environment';
import { checkReleaseSources } from '../../scripts/checkReleaseSources';
import { linksSiteFiles } from '../../scripts/linksSite';

const check = (sources) => () => checkReleaseSources('ios', sources);

test('a release with a file from dev/ or test/ fails the build', () => {
  expect(check(['domain/api.ts', 'node_modules/a/dev/b.js'])).not.toThrow();
  expect(check(['domain/api.ts', 'dev/ports.ts', 'test/run.ts'])).toThrow(
    'dev/ports.ts, test/run.ts',
  );
  expect(check(['/elsewhere/domain/api.ts'])).toThrow('Cannot read');
});

describe('the release app’s config, once every plugin has run', () => {
  let entitlements, infoPlist, manifest, pluginNames;
  beforeAll(() => {
    const json = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        env: {
          ...process.env,
          ...QUIET_EXPO,
          EXPO_NO_DOTENV: '1',
          EXPO_PUBLIC_LINKS_URL: 'https://links.example.iq/',
          EXPO_PUBLIC_SENTRY_DSN: '',
        },
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
    const { modResults, pluginHistory } = JSON.parse(json)._internal;
    ({ entitlements, infoPlist } = modResults.ios);
    manifest = modResults.android.manifest.manifest;
    pluginNames = Object.keys(pluginHistory);
  });

  test('holds nothing of the development client, and allows no plain HTTP', () => {
    expect(JSON.stringify([infoPlist, manifest])).not.toMatch(/exp\+|_expo\._tcp|Cleartext/);
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  const named = (kind, name) =>
    manifest.application[0][kind].find(({ $ }) => $['android:name'].endsWith(name));
  const filterFor = (action) =>
    named('activity', 'MainActivity')['intent-filter'].findLast((filter) =>
      filter.action[0].$['android:name'].endsWith(action),
    );

  test('wins Android’s manifest merge over a library that allows backups', () => {
    expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'tools:replace': 'android:allowBackup',
    });
  });

  test('has the scene manifest without which an Xcode 27 build dies at launch', () => {
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain('ExpoAppSceneDelegate');
  });

  test('explains the motion API, which App Store Connect finds linked', () => {
    expect(infoPlist.NSMotionUsageDescription).toContain('does not read your motion');
  });

  test('may run off screen, with no push service', () => {
    expect(named('service', 'ForegroundService').$['android:foregroundServiceType']).toBe(
      'remoteMessaging|microphone',
    );
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'processing']));
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    expect(entitlements).not.toHaveProperty('aps-environment');
  });

  test('lets no other app press a notification’s buttons, and never draws over the lock screen', () => {
    expect(named('activity', 'NotificationReceiverActivity').$).toMatchObject({
      'android:exported': 'false',
      'tools:replace': 'android:exported',
    });
    expect(JSON.stringify(manifest)).not.toContain('showWhenLocked');
  });

  test('takes shares, and the operator’s invite links', () => {
    for (const action of ['SEND', 'SEND_MULTIPLE'])
      expect(filterFor(action).data).toEqual([{ $: { 'android:mimeType': '*/*' } }]);
    expect(filterFor('VIEW')).toMatchObject({
      $: { 'android:autoVerify': 'true' },
      data: [
        {
          $: {
            'android:scheme': 'https',
            'android:host': 'links.example.iq',
            'android:pathPrefix': '/join',
          },
        },
      ],
    });
    expect(entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:links.example.iq'],
      'com.apple.security.application-groups': ['group.iq.istikan.app'],
    });
  });

  test('needs no Sentry account while Sentry is unset', () => {
    expect(pluginNames).toContain('expo-audio');
    expect(pluginNames).not.toContain('@sentry/react-native');
  });

  test('gives each iOS permission a reason of our own, in three languages', () => {
    const reasonsIn = (texts) =>
      Object.keys(texts)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort();
    for (const texts of [infoPlist, ar.ios, ckb.ios]) {
      expect(reasonsIn(texts)).toEqual(reasonsIn(infoPlist));
      for (const key of reasonsIn(texts)) expect(texts[key]).toContain(texts.CFBundleDisplayName);
    }
  });

  test('declares only these Android permissions', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.sort()).toEqual([
      ...['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'BLUETOOTH'],
      ...['BLUETOOTH_CONNECT', 'CAMERA', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE'],
      ...['FOREGROUND_SERVICE_REMOTE_MESSAGING', 'INTERNET', 'MODIFY_AUDIO_SETTINGS'],
      ...['POST_NOTIFICATIONS', 'READ_CONTACTS', 'RECEIVE_BOOT_COMPLETED', 'RECORD_AUDIO'],
      ...['USE_BIOMETRIC', 'USE_FINGERPRINT', 'USE_FULL_SCREEN_INTENT', 'VIBRATE', 'WAKE_LOCK'],
      // Before Android 10, the picker will not open the camera without it.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

describe('the site of invite links', () => {
  const fingerprint = Array(32).fill('AB').join(':');

  test('names the app to both platforms', () => {
    const files = linksSiteFiles({
      ANDROID_CERT_SHA256: ` ${fingerprint.toLowerCase()}, ${fingerprint}`,
      APPLE_TEAM_ID: 'A1B2C3D4E5',
    });
    expect(JSON.parse(files['.well-known/assetlinks.json'])).toMatchObject([
      {
        target: {
          package_name: 'iq.istikan.app',
          sha256_cert_fingerprints: [fingerprint, fingerprint],
        },
      },
    ]);
    expect(
      JSON.parse(files['.well-known/apple-app-site-association']).applinks.details,
    ).toMatchObject([{ appIDs: ['A1B2C3D4E5.iq.istikan.app'] }]);
    expect(files['join/index.html']).toContain('Open in Istikan');
  });

  test('refuses settings with which no phone would trust it', () => {
    expect(() => linksSiteFiles({})).toThrow('needs ANDROID_CERT_SHA256, APPLE_TEAM_ID or both');
    expect(() => linksSiteFiles({ ANDROID_CERT_SHA256: 'AB:CD' })).toThrow('32 pairs');
    for (const address of ['http://links.example.iq', 'https://example.iq/links', 'example.iq'])
      expect(() => readSettings({ EXPO_PUBLIC_LINKS_URL: address })).toThrow('no port or path');
  });
});
