// One person's phone in a browser test: the moves that every area needs.
import { expect } from '@playwright/test';
import { sortBy } from 'es-toolkit';
import { paths } from '@domain/paths';
import { createLocale } from '@/i18n/locale';
import { codesSentTo, PIN, read } from './fixtures';

export class Phone {
  member;
  /** What the page threw or reported. Any that are left at the end fail the test. */
  errors = [];

  constructor(
    readonly page,
    readonly proxy,
    language,
    readonly t = createLocale(language).t,
  ) {}

  button = (name) => this.page.getByRole('button', { name, exact: true });
  field = (label) =>
    this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  text = (words) => this.page.getByText(words).filter({ visible: true });
  row = (testId, words) => this.page.getByTestId(testId).filter({ hasText: words, visible: true });

  /** In a sheet or dialog if one is open, else on the screen. */
  tap = (name) => this.button(name).last().click();
  sees = (words) => expect(this.text(words).first()).toBeVisible();
  doesNotSee = (words) => expect(this.text(words)).toHaveCount(0);
  openTab = (area) => this.page.getByRole('tab', { name: this.t(`${area}.tab`) }).click();
  restart = () => this.page.reload();

  /** Checks a toast, then taps it away: it lies over the top bar. */
  async seesToast(words) {
    await this.page.getByRole('status').filter({ hasText: words }).click();
    // A notification opens its screen from a timer, and the next tap must find that screen.
    await this.page.evaluate(() => new Promise((done) => setTimeout(done)));
  }

  /** A recycled list is not in document order, so rows are sorted by where they are drawn. */
  async rowsFromTop(testId) {
    const rows = await this.row(testId, '').evaluateAll((nodes) =>
      nodes.map((node) => ({ top: node.getBoundingClientRect().top, text: node.innerText })),
    );
    return sortBy(rows, ['top']).map(({ text }) => text);
  }

  async setAirplaneMode(isOn) {
    this.proxy.set(isOn ? 'down' : 'up');
    await this.page.context().setOffline(isOn);
  }

  /** Resolves to the code. */
  async askForCode(address, typed = address) {
    await this.field(this.t(`account.${address.includes('@') ? 'email' : 'phone'}.label`)).fill(
      typed,
    );
    await this.tap(this.t('account.sendCode'));
    await expect(this.field(this.t('account.code'))).toBeVisible();
    return (await codesSentTo(address))[0];
  }

  async passCode(address, typed = address) {
    await this.field(this.t('account.code')).fill(await this.askForCode(address, typed));
  }

  async signIn(member) {
    this.member = member;
    await this.passCode(member.phone);
    if ((await read(paths.account(member.id))).twoFactorEnabled)
      await this.field(this.t('account.pin')).fill(PIN);
    await this.isHome();
  }

  isHome = () => expect(this.page.getByRole('tab')).toHaveCount(5);

  async openSettings() {
    await this.openTab('account');
    await this.tap(this.t('account.settings'));
  }

  /** From Settings. */
  async signOut() {
    await this.tap(this.t('account.signOut'));
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t('account.signOut') })
      .click();
    await expect(this.button(this.t('account.sendCode'))).toBeVisible();
  }

  stored = () =>
    this.page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  hasStored = (words) => expect.poll(this.stored).toContain(words);
}
