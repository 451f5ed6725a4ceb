// Pictures the screen catalog and, when no area was left out, joins a few pictures into the README's strip.
import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Argument, Command } from 'commander';
import sharp from 'sharp';
import { LOOKS, pictureOf, PICTURES_DIR } from './looks';

const STRIP_FILE = 'docs/screens.webp';
const STRIP = [
  ['english-large', 'chats/tab'],
  ['arabic-large', 'chatMoney/request-card'],
  ['english-large', 'reels/following'],
  ['arabic-large', 'posts/feed'],
  ['english-large', 'wallet/tab'],
  ['arabic-large', 'chatMoney/eidiya'],
];
const GAP = 24;

async function joinStrip() {
  const { width, height } = LOOKS['english-large'].viewport;
  const corners = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="28"/></svg>`;
  const phones = STRIP.map(async (picture, position) => ({
    input: await sharp(pictureOf(...picture))
      .composite([{ input: Buffer.from(corners), blend: 'dest-in' }])
      .toBuffer(),
    left: position * (width + GAP),
    top: 0,
  }));
  const size = { width: STRIP.length * (width + GAP) - GAP, height };
  await sharp({ create: { ...size, channels: 4, background: '#0000' } })
    .composite(await Promise.all(phones))
    .webp({ quality: 75, smartSubsample: true })
    .toFile(STRIP_FILE);
}

function parseArgs(args) {
  const known = readdirSync('test/support/catalog/areas').map((file) => path.parse(file).name);
  return new Command('npm run screenshots --')
    .addArgument(new Argument('[areas...]', 'picture only these').choices(known))
    .option('--strip', 'only redraw the README’s strip')
    .parse(args, { from: 'user' });
}

async function redrawStrip(runPlaywright) {
  process.env.ISTIKAN_AREAS = STRIP.map(([, entry]) => path.dirname(entry)).join();
  await runPlaywright('--grep=-large');
  await joinStrip();
}

async function runScreenshots(areas, runPlaywright) {
  const isWhole = areas.length === 0;
  if (isWhole) await rm(PICTURES_DIR, { recursive: true, force: true });
  else process.env.ISTIKAN_AREAS = areas.join();
  await runPlaywright();
  if (isWhole) await joinStrip();
  console.log(`The pictures are in ${path.relative('.', PICTURES_DIR)}.`);
}

export function planScreenshots(args) {
  const command = parseArgs(args);
  if (command.opts().strip) return redrawStrip;
  return (runPlaywright) => runScreenshots(command.args, runPlaywright);
}
