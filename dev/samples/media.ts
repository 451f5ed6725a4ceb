// Sample photos, a document and a place. The pictures are drawn here, and none needs ffmpeg.
import sharp from 'sharp';
import type { Server } from '@functions/platform/server';
import { act, must } from './builders';
import { SAMPLE_PEOPLE, type SampleIds } from './people';
import { sendAs, uploadAs } from './uploadAs';

const SNOW = ['#4A90D9', '#DDF0FF', '#FFFFFF', '#F4F8FC', '#7C93B2', '#35506E'];
const DUSK = ['#5B2A86', '#FFB45E', '#FFF1C9', '#B4567A', '#6E2F62', '#2F1742'];
const PACKING_LIST = 'For Korek (sample)\n\n- A warm coat\n- Gloves\n- Tea, and two glasses\n';

function mountains([top, horizon, sun, far, middle, near]: string[]): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="120" height="90" fill="url(#sky)"/>
    <circle cx="78" cy="27" r="9" fill="${sun}"/>
    <path d="M0 58 18 38l10 9 18-24 20 27 12-9 20 16 22-18v51H0z" fill="${far}"/>
    <path d="M0 70 24 54l20 12 22-14 26 17 28-11v32H0z" fill="${middle}"/>
    <path d="M0 78q30-12 60-1t60-4v17H0z" fill="${near}"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).png().toBuffer();
}

export async function seedMedia(server: Server, { rojan, sara }: SampleIds): Promise<void> {
  const portrait = must(await uploadAs(server, rojan, 'image', await mountains(DUSK)));
  const { displayName, username } = SAMPLE_PEOPLE.rojan;
  must(
    await act(server, rojan, 'account.updateProfile', {
      displayName,
      username,
      avatarKey: portrait.mediaKey,
    }),
  );

  const photo = must(await uploadAs(server, rojan, 'image', await mountains(SNOW)));
  await sendAs(server, [rojan, sara], { ...photo, kind: 'image', text: 'کۆڕەک، ئەم بەیانییە' });
  await sendAs(server, [rojan, sara], { kind: 'location', lat: 36.589, lng: 44.46 });
  const list = must(await uploadAs(server, sara, 'document', Buffer.from(PACKING_LIST)));
  await sendAs(server, [sara, rojan], { ...list, kind: 'document', name: 'Packing list.txt' });
}
