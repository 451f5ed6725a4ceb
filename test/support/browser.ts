// Playwright's `test`, with people who each hold their own phone.
// A page error, or a request that would leave this machine, fails the test.
import { test as base, expect } from '@playwright/test';
import { createNetworkProxy } from './networkProxy';
import { hangUpWhenGone } from './listenChannels';
import { Phone } from './phone';
import { newMember, ports } from './fixtures';

const STAYS_HERE = /^(\w+:\/\/127\.0\.0\.1:|data:|blob:)/;

// Runs in the page. The headless shell opens devices for every page or for none.
function honourDevicePermissions() {
  if (location.protocol === 'about:') return;
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const { state } = await navigator.permissions.query({
      name: wanted.video ? 'camera' : 'microphone',
    });
    if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
    return getUserMedia(wanted);
  };
}

// Runs in the page. The notice would push down the rows of every test's chats list.
function skipDeliveryNotice() {
  if (location.protocol !== 'about:')
    localStorage['device/preferences'] ??= '{"hasReadDeliveryNotice":true}';
}

export { expect };

export const test = base.extend({
  /** A phone with the app freshly installed. The options are those of a browser context. */
  async newPhone({ browser }, provide, testInfo) {
    if (testInfo.project.name === 'e2e') globalThis.CHEAP_PIN_COST = 2 ** 6;
    const phones = [];
    const outward = [];

    await provide(async (options = {}) => {
      const proxy = createNetworkProxy();
      const socks = {
        server: `socks5://127.0.0.1:${await proxy.listenAsSocks(ports)}`,
        bypass: '<-loopback>',
      };
      const context = await browser.newContext({ locale: 'en', proxy: socks, ...options });
      await context.addInitScript(honourDevicePermissions);
      await context.addInitScript(skipDeliveryNotice);
      context.on('request', (request) => STAYS_HERE.test(request.url()) || outward.push(request));
      const phone = new Phone(await context.newPage(), proxy, options.locale ?? 'en');
      context.on('weberror', (report) =>
        phone.errors.push(report.error().stack || String(report.error())),
      );
      phones.push({ ...phone, hangUp: hangUpWhenGone(phone.page) });
      await phone.page.goto('/');
      return phone;
    });

    for (const [index, { page, proxy, hangUp }] of phones.entries()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
      await hangUp();
      proxy.close();
    }
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
    // What the page's own security policy refused was never sent.
    const sent = outward.filter((request) => request.failure()?.errorText !== 'csp');
    expect(sent.map((request) => request.url())).toEqual([]);
  },

  /** A new member, signed in on a phone through the screens. */
  async newPerson({ newPhone }, provide) {
    await provide(async (details = {}, options = {}) => {
      const [member, phone] = await Promise.all([newMember(details), newPhone(options)]);
      await phone.signIn(member);
      await phone.hasStored('cache/hasSynced');
      return phone;
    });
  },
});
