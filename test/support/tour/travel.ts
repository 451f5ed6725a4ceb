// Walks the tour, and hands each stop over while it is on the screen.
import { escapeRegExp, noop } from 'es-toolkit';
import { REGION } from '@domain/api';
import { NAMES, TITLES, WORDS } from './cast';
import { locate, perform, PERMISSIONS } from './moves';
import { stopPretending } from './pretend';
import { signOf } from './signs';
import type { Stop } from './stop';
import { TOUR } from './tour';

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
    isOn ? phone.page.route(FUNCTIONS, (route) => route.abort()) : stopPretending(phone),
  offline: (phone, isOn) => phone.setAirplaneMode(isOn),
  shows: noop,
};

// Runs in the page. A sheet that is still fading in has neither its colours nor its role.
function skipFades() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('body > div:not(#root) > div { animation-duration: 1ms !important }');
  document.adoptedStyleSheets = [sheet];
}

function stopsOf(area, who, condition): Stop[] {
  if (condition !== 'empty') return TOUR[area][who] ?? [];
  return (who === 'newcomer' && TOUR[area].member) || [];
}

const leadsTo = (isWanted) => (stop) => isWanted(stop) || stop.onward?.some(leadsTo(isWanted));

async function open({ phone, world, condition }, stop: Stop, tap = (control) => control.click()) {
  const sign = stop[condition] && signOf(stop[condition], phone);
  const drawn =
    sign &&
    phone.page
      .locator(sign[0], { hasText: new RegExp(escapeRegExp(sign[1])) })
      .filter({ visible: true })
      .first();
  await perform(stop.before, phone, world);
  // A sign that shows before the tap would prove nothing.
  if (stop.tap && condition === 'shows') await drawn.waitFor({ state: 'detached' });
  const result = stop.tap && (await tap(locate(stop.tap, phone, world), ...(sign ?? [])));
  await drawn?.waitFor();
  await perform(stop.stay, phone, world);
  return result;
}

async function* walk(trip, stops: Stop[], above: Stop[] = []) {
  const { phone, world, area, condition, isWanted, missed } = trip;
  for (const stop of stops.filter(leadsTo(isWanted))) {
    const name = `${area}/${stop.name ?? 'passage'}${condition === 'shows' ? '' : `-${condition}`}`;
    const leave = () => perform(stop.back, phone, world);
    const again = (tap) => leave().then(() => open(trip, stop, tap));
    try {
      await open(trip, stop);
      if (isWanted(stop)) yield { name, phone, stop, again };
      yield* walk(trip, stop.onward ?? [], [...above, stop]);
      await leave();
    } catch (error) {
      // One broken stop should not hide the state of the rest.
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
 * Yields `{ name, phone, stop, again }`. `again(tap)` goes back to just before the stop, has
 * `tap(control, selector, text)` open it, and resolves to what that returns.
 * `look` holds options of a browser context, and `prepare` is given each phone before it signs in.
 */
export async function* travel(newPhone, furnished, options = {}) {
  const { areas = Object.keys(TOUR), look, prepare = noop, timedOnly, mainOnly } = options;
  const conditions = timedOnly || mainOnly ? ['shows'] : Object.keys(CONDITIONS);
  const missed = [];

  async function phoneOf(who) {
    const phone = await newPhone({ ...DEVICE, ...look });
    if (!timedOnly)
      await Promise.all([phone.page.addInitScript(skipFades), phone.page.evaluate(skipFades)]);
    await prepare(phone);
    if (who === 'visitor') return phone;
    await phone.signIn(furnished[who]);
    await phone.hasStored('cache/hasSynced');
    if (who === 'member' && conditions.includes('offline'))
      await Promise.all([...OPENED_OFFLINE, furnished.ownStatusId].map(phone.hasStored));
    return phone;
  }
  const world = { ...furnished, phoneOf };

  for (const who of TRAVELLERS) {
    let phone;
    for (const condition of conditions) {
      const isWanted = (stop) =>
        stop[condition] && (!timedOnly || stop.tap) && (!mainOnly || stop.isMain);
      const due = areas.filter((area) => stopsOf(area, who, condition).some(leadsTo(isWanted)));
      if (due.length === 0) continue;
      if (phone) await phone.restart().then(phone.isHome);
      phone ??= await phoneOf(who);
      await CONDITIONS[condition](phone, true);
      for (const area of due) {
        const trip = { phone, world, area, condition, isWanted, missed };
        yield* walk(trip, stopsOf(area, who, condition));
      }
      await CONDITIONS[condition](phone, false);
    }
    await phone?.page.goto('about:blank');
  }
  if (missed.length > 0) throw new Error(`The tour missed ${missed.join(', ')}`);
}
