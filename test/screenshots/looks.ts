// The phones on which the screen catalog is pictured, and where the pictures go.
import path from 'node:path';
import { LOCAL_DIR } from '../../dev/stack/folders';

const SMALL = { viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' };
const LARGE = { ...SMALL, viewport: { width: 430, height: 932 }, mainOnly: true };
const ARABIC = { locale: 'ar', colorScheme: 'dark' };

export const LOOKS = {
  english: SMALL,
  arabic: { ...SMALL, ...ARABIC },
  sorani: { ...SMALL, locale: 'ckb', mainOnly: true },
  'english-font-2x': { ...SMALL, fontScale: 2, mainOnly: true },
  'arabic-font-2x': { ...SMALL, ...ARABIC, fontScale: 2, mainOnly: true },
  'english-large': LARGE,
  'arabic-large': { ...LARGE, ...ARABIC },
};

export const PICTURES_DIR = path.join(LOCAL_DIR, 'screenshots');

export const pictureOf = (look, stopName) => path.join(PICTURES_DIR, look, `${stopName}.png`);
