// The five fonts of a status. Each draws Arabic, Sorani and Latin, which a test checks.
import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { ArefRuqaa_700Bold } from '@expo-google-fonts/aref-ruqaa/700Bold';
import { NotoKufiArabic_900Black } from '@expo-google-fonts/noto-kufi-arabic/900Black';
import { ReemKufi_600SemiBold } from '@expo-google-fonts/reem-kufi/600SemiBold';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import type { StatusFont } from '@domain/statuses/scene';

export const SCENE_FONT_FILES = {
  Amiri_700Bold,
  ArefRuqaa_700Bold,
  NotoKufiArabic_900Black,
  ReemKufi_600SemiBold,
  Vazirmatn_600SemiBold,
};

export const SCENE_FONTS: Record<StatusFont, keyof typeof SCENE_FONT_FILES> = {
  plain: 'Vazirmatn_600SemiBold',
  naskh: 'Amiri_700Bold',
  ruqaa: 'ArefRuqaa_700Bold',
  kufi: 'ReemKufi_600SemiBold',
  poster: 'NotoKufiArabic_900Black',
};
