// Walks the screen catalog, and hands each entry over while it is on the screen.
import { escapeRegExp, noop } from 'es-toolkit';
import { REGION } from '@domain/api';
import { NAMES, TITLES, WORDS } from './cast';
import { locate, perform, PERMISSIONS } from './moves';
import { removeStubs } from './stubs';
import { signOf } from './signs';
import type { Entry } from './entry';
import { SCREEN_CATALOG } from './catalog';

const TRAVELLERS = ['visitor', 'newcomer', 'member', 'agent', 'moderator'];
const FUNCTIONS = `**/${REGION}/*`;
const OPENED_OFFLINE = [NAMES.sara, TITLES.picnic, WORDS.newest, WORDS.photo, WORDS.request];
const DEVICE = {
  permissions: PERMISSIONS,
  geolocation: { latitude: 32.61, longitude: 44.03 },
};

/** Failures come first, while the device has nothing cached to hide them. */
const CONDITIONS = {
  empty: noop,
  error: (phone, isOn) =>
    isOn ? phone.page.route(FUNCTIONS, (route) => route.abort()) : removeStubs(phone),
  offline: (phone, isOn) => phone.setAirplaneMode(isOn),
  shows: noop,
};

// Runs in the page. A sheet that is still fading in has neither its colours nor its role.
function skipFades() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('body > div:not(#root) > div { animation-duration: 1ms !important }');
  document.adoptedStyleSheets = [sheet];
}

function entriesOf(area, who, condition): Entry[] {
  if (condition !== 'empty') return SCREEN_CATALOG[area][who] ?? [];
  return (who === 'newcomer' && SCREEN_CATALOG[area].member) || [];
}

const leadsTo = (isWanted) => (entry) => isWanted(entry) || entry.onward?.some(leadsTo(isWanted));

async function open(
  { phone, fixtures, condition },
  entry: Entry,
  tap = (control) => control.click(),
) {
  const sign = entry[condition] && signOf(entry[condition], phone);
  const drawn =
    sign &&
    phone.page
      .locator(sign[0], { hasText: new RegExp(escapeRegExp(sign[1])) })
      .filter({ visible: true })
      .first();
  await perform(entry.before, phone, fixtures);
  // A sign that shows before the tap would prove nothing.
  if (entry.tap && condition === 'shows') await drawn.waitFor({ state: 'detached' });
  const result = entry.tap && (await tap(locate(entry.tap, phone, fixtures), ...(sign ?? [])));
  await drawn?.waitFor();
  await perform(entry.stay, phone, fixtures);
  return result;
}

async function* walk(trip, entries: Entry[], above: Entry[] = []) {
  const { phone, fixtures, area, condition, isWanted, missed } = trip;
  for (const entry of entries.filter(leadsTo(isWanted))) {
    const name = `${area}/${entry.name ?? 'passage'}${condition === 'shows' ? '' : `-${condition}`}`;
    const leave = () => perform(entry.back, phone, fixtures);
    const again = (tap) => leave().then(() => open(trip, entry, tap));
    try {
      await open(trip, entry);
      if (isWanted(entry)) yield { name, phone, entry, again };
      yield* walk(trip, entry.onward ?? [], [...above, entry]);
      await leave();
    } catch (error) {
      // One broken entry should not hide the state of the rest.
      console.error(`${name}: ${error.message}`, await phone.page.locator('body').ariaSnapshot());
      missed.push(name);
      if (condition === 'offline') await phone.setAirplaneMode(false);
      await phone.restart();
      if (condition === 'offline') await phone.setAirplaneMode(true);
      for (const earlier of above) await open(trip, earlier);
    }
  }
}

/**
 * Yields `{ name, phone, entry, again }`. `again(tap)` goes back to just before the entry, has
 * `tap(control, selector, text)` open it, and resolves to what that returns.
 * `look` holds options of a browser context, and `prepare` is given each phone before it signs in.
 */
export async function* visitEntries(newPhone, seeded, options = {}) {
  const {
    areas = Object.keys(SCREEN_CATALOG),
    look,
    prepare = noop,
    timedOnly,
    mainOnly,
  } = options;
  const conditions = timedOnly || mainOnly ? ['shows'] : Object.keys(CONDITIONS);
  const missed = [];

  async function phoneOf(who) {
    const phone = await newPhone({ ...DEVICE, ...look });
    if (!timedOnly)
      await Promise.all([phone.page.addInitScript(skipFades), phone.page.evaluate(skipFades)]);
    await prepare(phone);
    if (who === 'visitor') return phone;
    await phone.signIn(seeded[who]);
    await phone.hasStored('cache/hasSynced');
    if (who === 'member' && conditions.includes('offline'))
      await Promise.all([...OPENED_OFFLINE, seeded.ownStatusId].map(phone.hasStored));
    return phone;
  }
  const fixtures = { ...seeded, phoneOf };

  for (const who of TRAVELLERS) {
    let phone;
    for (const condition of conditions) {
      const isWanted = (entry) =>
        entry[condition] && (!timedOnly || entry.tap) && (!mainOnly || entry.isMain);
      const due = areas.filter((area) => entriesOf(area, who, condition).some(leadsTo(isWanted)));
      if (due.length === 0) continue;
      if (phone) await phone.restart().then(phone.isHome);
      phone ??= await phoneOf(who);
      await CONDITIONS[condition](phone, true);
      for (const area of due) {
        const trip = { phone, fixtures, area, condition, isWanted, missed };
        yield* walk(trip, entriesOf(area, who, condition));
      }
      await CONDITIONS[condition](phone, false);
    }
    await phone?.page.goto('about:blank');
  }
  if (missed.length > 0) throw new Error(`The catalog's walk missed ${missed.join(', ')}`);
}
