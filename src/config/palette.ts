// Every colour in the app. LOOK.md explains them, and a test holds text to a contrast of 4.5.
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const BACKDROP_NAMES = ['sky', 'mint', 'tea', 'rose'] as const;

export type Scheme = 'light' | 'dark';
export type BackdropName = (typeof BACKDROP_NAMES)[number];
export type Gradient = readonly [string, string, ...string[]];
export type Tone = 'text' | 'secondary' | 'link' | 'danger' | 'success' | 'warning' | 'onBlue';

export interface Palette {
  scheme: Scheme;
  backdrop: Gradient;
  tones: Record<Tone, string>;
  glass: {
    backgroundColor: string;
    borderTopColor: string;
    borderStartColor: string;
    borderBottomColor: string;
    borderEndColor: string;
  };
  ownBubble: string;
}

/** The same in light and dark. */
export const INK = {
  accent: '#1E9CF0',
  accentWash: 'rgba(30,156,240,0.06)',
  accentLine: 'rgba(30,156,240,0.18)',
  fieldLine: 'rgba(30,156,240,0.45)',
  blue: ['#0D7BC5', '#085A9B'],
  unread: '#188842',
  tabBadge: '#EB1616',
  destructive: '#D21F1F',
  caution: '#8A5A06',
  accept: '#24883D',
  hangUp: '#E52828',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0,0,0,0.45)',
  shade: 'rgba(0,0,0,0.22)',
  /** Dark enough for white text over any picture. */
  overPicture: 'rgba(10,26,48,0.66)',
  avatars: ['#C55405', '#8655F6', '#E2187C', '#048298', '#0C875E', '#A56A07', '#6265F1', '#E11D48'],
} as const;

/** Under the words at each end of a reel, so that they can be read over any picture. */
export const REEL_FADES = {
  top: ['rgba(6,14,26,0.8)', 'rgba(6,14,26,0.5)', 'rgba(6,14,26,0)'],
  foot: ['rgba(6,14,26,0)', 'rgba(6,14,26,0.68)', 'rgba(6,14,26,0.9)'],
} as const;
export const REEL_TRACK = 'rgba(255,255,255,0.3)';

export const SHADOWS = {
  bubble: '2px 4px 10px rgba(14,110,168,0.18)',
  button: '0px 4px 12px rgba(30,156,240,0.4)',
  /** Or a dark sheet would have no edge against the scrim. */
  edge: '0px -1px 0px rgba(255,255,255,0.35)',
  glow: '0px 0px 20px rgba(30,156,240,0.45)',
} as const;

const BACKDROPS: Record<BackdropName, Record<Scheme, Gradient>> = {
  sky: { light: ['#87CEEB', '#C5E8F7', '#E8F6FF'], dark: ['#0F0C29', '#302B63', '#24243E'] },
  mint: { light: ['#8FDCC4', '#C6F0E0', '#ECFBF4'], dark: ['#04201C', '#0E3A35', '#12292B'] },
  tea: { light: ['#F3C98B', '#FAE3BF', '#FFF6E8'], dark: ['#1F1206', '#452A10', '#2B2015'] },
  rose: { light: ['#F5BDD2', '#FADCE8', '#FFF1F6'], dark: ['#240A1C', '#511F43', '#2F1D30'] },
};

const SCHEMES: Record<Scheme, Omit<Palette, 'scheme' | 'backdrop'>> = {
  light: {
    tones: {
      text: '#1A2840',
      secondary: '#3C546A',
      link: '#095588',
      danger: '#A31414',
      success: '#105E2D',
      warning: '#724905',
      onBlue: INK.white,
    },
    glass: {
      backgroundColor: 'rgba(255,255,255,0.25)',
      borderTopColor: 'rgba(255,255,255,0.85)',
      borderStartColor: 'rgba(255,255,255,0.55)',
      borderBottomColor: 'rgba(10,77,122,0.35)',
      borderEndColor: 'rgba(10,77,122,0.22)',
    },
    ownBubble: 'rgba(255,255,255,0.55)',
  },
  dark: {
    tones: {
      text: INK.white,
      secondary: 'rgba(255,255,255,0.75)',
      link: '#6CC0F6',
      danger: '#F29494',
      success: '#22C55E',
      warning: '#F59E0B',
      onBlue: INK.white,
    },
    glass: {
      backgroundColor: 'rgba(255,255,255,0.06)',
      borderTopColor: 'rgba(255,255,255,0.85)',
      borderStartColor: 'rgba(255,255,255,0.55)',
      borderBottomColor: 'rgba(255,255,255,0.3)',
      borderEndColor: 'rgba(255,255,255,0.38)',
    },
    ownBubble: 'rgba(255,255,255,0.1)',
  },
};

/** Behind a full-screen photo, video or call, whatever the theme. */
export const FULL_SCREEN_PALETTE: Palette = {
  scheme: 'dark',
  backdrop: ['#0A1A30', '#0A1A30'],
  ...SCHEMES.dark,
};

export const GOLD = { bright: '#F8D57E', faint: 'rgba(248,213,126,0.35)', ink: '#3D2600' } as const;

export const ENVELOPE = {
  lining: '#06382C',
  pocket: '#0B6A50',
  flap: '#0E8060',
  note: '#FFF6DC',
  stars: [GOLD.bright, INK.white, GOLD.bright, '#5EE0B5', '#7CCBFF'],
} as const;

function gilded(backdrop: Gradient): Palette {
  const tones = {
    ...FULL_SCREEN_PALETTE.tones,
    link: GOLD.bright,
    secondary: 'rgba(255,255,255,0.85)',
  };
  return { ...FULL_SCREEN_PALETTE, backdrop, tones };
}

/** Inside each kind of money card, whatever the theme. */
export const MONEY_PALETTES = {
  payment: gilded(['#0B5D46', '#06382C']),
  bill: gilded(['#173A6B', '#0C2143']),
  sulfa: gilded(['#0B4F5C', '#062F38']),
  eidiya: gilded(['#96142C', '#560A1E']),
} as const;

export function paletteFor(scheme: Scheme, backdrop: BackdropName): Palette {
  return { scheme, backdrop: BACKDROPS[backdrop][scheme], ...SCHEMES[scheme] };
}
