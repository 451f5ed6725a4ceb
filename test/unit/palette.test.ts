import { BACKDROP_NAMES, GOLD, INK, MONEY_PALETTES, paletteFor } from '@/config/palette';
import { GROUND_COLOURS } from '@/config/sceneColours';

function channelsOf(colour) {
  if (!colour.startsWith('#')) return colour.match(/[\d.]+/g).map(Number);
  return [...colour.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
}

function luminanceOf(layers) {
  const [red, green, blue] = layers
    .map(channelsOf)
    .reduce((under, over) => under.map((value, i) => value * (1 - over[3]) + over[i] * over[3]))
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

function contrast(text, ...ground) {
  const ratio = luminanceOf([...ground, text]) / luminanceOf(ground);
  return Math.max(ratio, 1 / ratio);
}

const looks = BACKDROP_NAMES.flatMap((name) => ['light', 'dark'].map((scheme) => [scheme, name]));

test.each(looks)('every tone reads on the %s %s backdrop and on its glass', (scheme, name) => {
  const { backdrop, glass, tones } = paletteFor(scheme, name);
  const tooFaint = Object.entries(tones).filter(
    ([tone, colour]) =>
      tone !== 'onBlue' &&
      backdrop.some(
        (stop) =>
          Math.min(contrast(colour, stop), contrast(colour, stop, glass.backgroundColor)) < 4.5,
      ),
  );
  expect(tooFaint).toEqual([]);
});

test('white reads on every fill', () => {
  const fills = [...INK.blue, ...INK.avatars, INK.unread, INK.tabBadge, INK.destructive];
  expect(fills.filter((fill) => contrast(INK.white, fill) < 4.5)).toEqual([]);
});

test('white reads on every ground of a status', () => {
  const stops = Object.values(GROUND_COLOURS).flat();
  expect(stops.filter((stop) => contrast(INK.white, stop) < 4.5)).toEqual([]);
});

test('words read on every money card, and on its gold button', () => {
  const ratios = Object.values(MONEY_PALETTES).flatMap(({ backdrop, tones }) =>
    backdrop.flatMap((stop) =>
      [tones.text, tones.secondary, tones.link].map((tone) => contrast(tone, stop)),
    ),
  );
  expect(Math.min(...ratios, contrast(GOLD.ink, GOLD.bright))).toBeGreaterThanOrEqual(4.5);
});
