// The typeface and the type scale. Lines are tall, because Arabic script needs the room.
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import { Vazirmatn_800ExtraBold } from '@expo-google-fonts/vazirmatn/800ExtraBold';

export const FONT_FILES = { Vazirmatn_400Regular, Vazirmatn_600SemiBold, Vazirmatn_800ExtraBold };

const REGULAR = 'Vazirmatn_400Regular';
const STRONG = 'Vazirmatn_600SemiBold';
const HEAVY = 'Vazirmatn_800ExtraBold';

/** How far above the middle of their line each script's letters sit, as a share of their size. */
export const LETTER_RISE = { ltr: 0.12, rtl: 0.06 } as const;

export const TYPE_SCALE = {
  verdict: { fontFamily: HEAVY, fontSize: 42, lineHeight: 62 },
  emoji: { fontFamily: REGULAR, fontSize: 40, lineHeight: 56 },
  amount: { fontFamily: HEAVY, fontSize: 32, lineHeight: 46 },
  tabTitle: { fontFamily: HEAVY, fontSize: 26, lineHeight: 40 },
  digit: { fontFamily: HEAVY, fontSize: 24, lineHeight: 34 },
  wordmark: { fontFamily: HEAVY, fontSize: 22, lineHeight: 34 },
  cardTitle: { fontFamily: HEAVY, fontSize: 20, lineHeight: 30 },
  barTitle: { fontFamily: STRONG, fontSize: 17, lineHeight: 26 },
  title: { fontFamily: STRONG, fontSize: 15, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: STRONG, fontSize: 13, lineHeight: 21 },
  subtitle: { fontFamily: REGULAR, fontSize: 13, lineHeight: 21 },
  badge: { fontFamily: STRONG, fontSize: 11, lineHeight: 17 },
  caption: { fontFamily: REGULAR, fontSize: 11, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
