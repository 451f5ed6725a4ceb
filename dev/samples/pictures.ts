// Sample photos, drawn here.
import sharp from 'sharp';

const palm = (x: number, y: number, size: number, colour: string): string =>
  `<g transform="translate(${x} ${y}) scale(${size})" fill="${colour}">
    <path d="M-1.4 0Q0-20-.7-38h1.5Q2.4-20 1.6 0z"/>
    ${[-75, -40, -10, 20].map((turn) => ['', 'scale(-1 1)'].map((flip) => `<path transform="translate(0 -38) ${flip} rotate(${turn})" d="M0 0q9-6 17 4Q9-1 0 0"/>`).join('')).join('')}
  </g>`;

const disc = (x: number, y: number, radius: number, colour: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;

const range = (sun: string, far: string, middle: string, near: string): string =>
  `${disc(78, 42, 9, sun)}
  <path d="M0 76 18 56l10 9 18-24 20 27 12-9 20 16 22-18v63H0z" fill="${far}"/>
  <path d="M0 90 24 74l20 12 22-14 26 17 28-11v42H0z" fill="${middle}"/>
  <path d="M0 102q30-12 60-1t60-4v23H0z" fill="${near}"/>`;

/** The top of the sky, its horizon, and what stands against it. */
const PICTURES = {
  snow: ['#4A90D9', '#DDF0FF', range('#FFFFFF', '#F4F8FC', '#7C93B2', '#35506E')],
  dusk: ['#5B2A86', '#FFB45E', range('#FFF1C9', '#B4567A', '#6E2F62', '#2F1742')],
  palms: [
    '#F2704B',
    '#FFE29A',
    `${disc(62, 80, 20, '#FFF6D6')}<path d="M0 96q40-8 120-2v26H0z" fill="#4A2230"/>
    ${palm(26, 98, 1.4, '#4A2230')}${palm(94, 98, 1.1, '#4A2230')}${palm(72, 96, 0.6, '#4A2230')}`,
  ],
  marsh: [
    '#1F8FA3',
    '#E6F7E0',
    `${disc(34, 38, 10, '#FFFBE0')}<path d="M0 74h120v46H0z" fill="#2A8C94"/>
    ${palm(98, 75, 0.8, '#14524F')}${palm(110, 75, 0.55, '#14524F')}
    <path d="M14 80q14 16 44 16t42-12q-8 18-42 18T14 80" fill="#1B2A33"/>
    <path d="M66 96l2-19h5l2 19z" fill="#1B2A33"/>${disc(70.5, 73, 3, '#1B2A33')}
    <path d="M72 62l12 46M20 110h24M58 113h34" stroke="#1B2A33" stroke-width=".8"/>`,
  ],
  minaret: [
    '#2E7BCB',
    '#CFE8FA',
    `${disc(98, 26, 7, '#FFFFFF')}<path d="M0 100h120v20H0z" fill="#C99A5B"/>
    ${[0, 1, 2, 3, 4].map((tier) => `<path d="M${32 + 5 * tier} ${100 - 14 * tier}v-11l${56 - 10 * tier}-6v17z" fill="${tier % 2 ? '#D9AE6E' : '#B98545'}"/><path d="M${37 + 5 * tier} ${90 - 14 * tier}v-5h${46 - 10 * tier}z" fill="#8C6030"/>`).join('')}`,
  ],
  tea: [
    '#0F3D5C',
    '#2C7DA0',
    `<path d="M0 88h120v32H0z" fill="#7A4A2B"/><ellipse cx="60" cy="98" rx="32" ry="7" fill="#F5EBDD"/>
    <path d="M44 44h32q-9 20-3 34 5 19-13 19T47 78q6-14-3-34" fill="#FFFFFF" opacity=".45"/>
    <path d="M48.5 53h23q-4 14 .2 25 4 17.5-11.7 17.500T48.3 78q4.2-11 .2-25" fill="#B7410E"/>
    <path d="M55 38q-5-7 1-12t0-11M65 38q-4-6 1-10" fill="none" stroke="#FFFFFF" stroke-width="1.5" stroke-linecap="round" opacity=".6"/>`,
  ],
} satisfies Record<string, [string, string, string]>;

export type PictureName = keyof typeof PICTURES;

export function drawPicture(name: PictureName, width = 960, height = 960): Promise<Buffer> {
  const [top, horizon, scene] = PICTURES[name];
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 120 120" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="120" height="120" fill="url(#sky)"/>${scene}
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 90 }).toBuffer();
}
