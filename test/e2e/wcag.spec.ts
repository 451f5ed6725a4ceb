import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/browser';
import { seedFixtures } from '../support/catalog/seed';
import { SCREEN_CATALOG } from '../support/catalog/catalog';
import { visitEntries } from '../support/catalog/visit';

// Nobody looks at these pixels, and painting them is much of the time.
const PHONE = {
  viewport: { width: 360, height: 640 },
  deviceScaleFactor: 0.25,
  reducedMotion: 'reduce',
};
const LOOKS = [
  { ...PHONE, locale: 'en', colorScheme: 'light' },
  { ...PHONE, locale: 'ar', colorScheme: 'dark' },
];

// `region` is slow, and its findings are never more than moderate.
const RULES = { 'target-size': { enabled: true }, region: { enabled: false } };
const OVERLAY = '[aria-modal]:not([aria-hidden=true])';

// Runs in the page. A sheet gets its role a frame after it is drawn.
async function inspect(selector) {
  while (document.querySelector(`${selector}:not([role])`))
    await new Promise(requestAnimationFrame);
  return { hasAxe: 'axe' in window, hasOverlay: document.querySelector(selector) !== null };
}

async function seriousFaultsOn({ page }) {
  const { hasAxe, hasOverlay } = await page.evaluate(inspect, OVERLAY);
  // Left to itself, the builder loads axe twice for each check, and opens a page to do it.
  const builder = new AxeBuilder({ page, axeSource: hasAxe ? ';' : undefined })
    .setLegacyMode()
    .options({ reporter: 'no-passes', rules: RULES })
    .exclude('[aria-label="Dev panel"]');
  // What lies beneath is an entry of its own.
  if (hasOverlay) builder.include(OVERLAY);
  return (await builder.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [turn, look] of LOOKS.entries()) {
  const areas = Object.keys(SCREEN_CATALOG).filter(
    (_, position) => position % LOOKS.length === turn,
  );

  test(`axe finds nothing serious in ${areas.join(', ')} @a11y`, async ({ newPhone }) => {
    test.setTimeout(900_000);
    for await (const { name, phone } of visitEntries(newPhone, await seedFixtures(), {
      areas,
      look,
    }))
      expect.soft(await seriousFaultsOn(phone), name).toEqual([]);
  });
}
