import { execFileSync } from 'node:child_process';
import ar from '../../assets/locales/ar.json';
import ckb from '../../assets/locales/ckb.json';
import { QUIET_EXPO } from '../../dev/stack/environment';
import { checkReleaseSources } from '../../scripts/checkReleaseSources';

const check = (sources) => () => checkReleaseSources('ios', sources);

test('a release with a file from dev/ or test/ fails the build', () => {
  expect(check(['domain/api.ts', 'node_modules/a/dev/b.js'])).not.toThrow();
  expect(check(['domain/api.ts', 'dev/ports.ts', 'test/run.ts'])).toThrow(
    'dev/ports.ts, test/run.ts',
  );
  expect(check(['/elsewhere/domain/api.ts'])).toThrow('Cannot read');
});

describe('the release app’s config, once every plugin has run', () => {
  let infoPlist, manifest, pluginNames;
  beforeAll(() => {
    const json = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        env: { ...process.env, ...QUIET_EXPO, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SENTRY_DSN: '' },
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
    const { modResults, pluginHistory } = JSON.parse(json)._internal;
    infoPlist = modResults.ios.infoPlist;
    manifest = modResults.android.manifest.manifest;
    pluginNames = Object.keys(pluginHistory);
  });

  test('holds nothing of the development client, and allows no plain HTTP', () => {
    expect(JSON.stringify([infoPlist, manifest])).not.toMatch(/exp\+|_expo\._tcp|Cleartext/);
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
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
      ...['BLUETOOTH_CONNECT', 'CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'READ_CONTACTS'],
      ...['RECORD_AUDIO', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE', 'WAKE_LOCK'],
      // Before Android 10, the picker will not open the camera without it.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});
