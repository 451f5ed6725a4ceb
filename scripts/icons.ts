// Renders every icon from the two parts of assets/mark.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const GROUND = '<use href="#ground"/>';
const FIGURE = '<use href="#figure"/>';
const ROUNDED = `<rect width="1024" height="1024" rx="256" fill="url(#blue)"/>${FIGURE}`;
// Android may crop an adaptive icon to its middle two thirds.
const IN_SAFE_ZONE = `<g transform="translate(169 169) scale(0.67)">${FIGURE}</g>`;

const PICTURES = [
  { name: 'icon', sizePx: 1024, body: GROUND + FIGURE },
  { name: 'adaptive-icon-background', sizePx: 432, body: GROUND },
  { name: 'adaptive-icon-foreground', sizePx: 432, body: IN_SAFE_ZONE },
  { name: 'mark', sizePx: 512, body: ROUNDED },
  { name: 'favicon', sizePx: 64, body: ROUNDED },
];

const mark = readFileSync('assets/mark.svg', 'utf8');
for (const { name, sizePx, body } of PICTURES) {
  const svg = mark.replace(/<\/defs>[\s\S]*/, `</defs>${body}</svg>`);
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(`assets/${name}.png`, picture.asPng());
}

// The functions are deployed without the assets.
writeFileSync('functions/src/reels/mark.json', `${JSON.stringify(mark)}\n`);
