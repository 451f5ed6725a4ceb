// Pictures every entry of the screen catalog, into local/screenshots/<look>/.
import { test } from '../support/browser';
import { seedFixtures } from '../support/catalog/seed';
import { visitEntries } from '../support/catalog/visit';
import { scaleFonts } from './fontScale';
import { LOOKS, pictureOf } from './looks';

const QUIET_MS = 300;
const LONGEST_WAIT_MS = 4000;
const WITHOUT_DEV_PANEL = '[aria-label="Dev panel"] { display: none }';

const areas = process.env.ISTIKAN_AREAS?.split(',');

/** Gives the phone `settled`, which waits until it has fetched its names and pictures. */
function watchFetches(phone) {
  const pending = new Set();
  let changedAt = 0;
  const note = (change) => (request) => {
    const isEndless = request.url().includes('Firestore') && request.method() === 'GET';
    if (isEndless || request.resourceType() === 'media') return;
    pending[change](request);
    changedAt = Date.now();
  };
  phone.page
    .on('request', note('add'))
    .on('requestfinished', note('delete'))
    .on('requestfailed', note('delete'))
    .on('load', () => pending.clear());
  phone.settled = async () => {
    const startedAt = (changedAt = Date.now());
    const isBusy = () => pending.size > 0 || Date.now() - changedAt < QUIET_MS;
    while (isBusy() && Date.now() - startedAt < LONGEST_WAIT_MS)
      await phone.page.waitForTimeout(50);
  };
}

for (const [title, { fontScale, mainOnly, ...look }] of Object.entries(LOOKS)) {
  test(title, async ({ newPhone }) => {
    const options = { areas, look, mainOnly, prepare: watchFetches };
    for await (const { name, phone } of visitEntries(newPhone, await seedFixtures(), options)) {
      await phone.settled();
      if (fontScale) await phone.page.evaluate(scaleFonts, fontScale).then(phone.settled);
      await phone.page.screenshot({ path: pictureOf(title, name), style: WITHOUT_DEV_PANEL });
    }
  });
}
