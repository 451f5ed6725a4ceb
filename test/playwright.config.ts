import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { portsFromEnvironment } from '../dev/stack/environment';
import { stackDir } from '../dev/stack/folders';
import { findChromium } from '../dev/stack/prerequisites';

const DISABLED_FEATURES = [
  // Plain Chromium spends a second on these for each new phone.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The flag replaces Playwright's own list, which keeps the browser steady and off the internet.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

const ports = portsFromEnvironment();
const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    `--disable-features=${DISABLED_FEATURES.join()}`,
    '--disable-sync',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    '--auto-accept-camera-and-microphone-capture',
    '--allow-loopback-in-peer-connection',
  ],
};
// These pages live for seconds, so optimising their code costs more processor time than it saves.
const WITHOUT_OPTIMISERS =
  '--js-flags=--no-turbofan --no-maglev --single-threaded-gc --min-semi-space-size=16';
const withFlag = (flag) => ({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, flag] },
});
const untimed = withFlag(WITHOUT_OPTIMISERS);

export default defineConfig({
  outputDir: path.join(stackDir(ports), 'results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 60_000 },
  workers: 2,
  use: {
    baseURL: `http://127.0.0.1:${ports.app}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Baghdad',
    actionTimeout: 60_000,
    navigationTimeout: 60_000,
    launchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', fullyParallel: true, use: untimed },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      fullyParallel: true,
      timeout: 1_800_000,
      use: untimed,
    },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      workers: 1,
      timeout: 900_000,
      // As on a phone, where a reel opened by its link plays before any tap.
      use: withFlag('--autoplay-policy=no-user-gesture-required'),
    },
  ],
});
