// Iraq's 19 governorates. Each position is the capital's, rounded from GeoNames (CC BY 4.0).
import { z } from 'zod';

export const GOVERNORATES = {
  anbar: { names: { en: 'Anbar', ar: 'الأنبار', ckb: 'ئەنبار' }, lat: 33.42, lng: 43.31 },
  babil: { names: { en: 'Babil', ar: 'بابل', ckb: 'بابل' }, lat: 32.46, lng: 44.42 },
  baghdad: { names: { en: 'Baghdad', ar: 'بغداد', ckb: 'بەغدا' }, lat: 33.34, lng: 44.4 },
  basra: { names: { en: 'Basra', ar: 'البصرة', ckb: 'بەسرە' }, lat: 30.51, lng: 47.78 },
  'dhi-qar': { names: { en: 'Dhi Qar', ar: 'ذي قار', ckb: 'زیقار' }, lat: 31.06, lng: 46.26 },
  diyala: { names: { en: 'Diyala', ar: 'ديالى', ckb: 'دیالە' }, lat: 33.75, lng: 44.61 },
  duhok: { names: { en: 'Duhok', ar: 'دهوك', ckb: 'دهۆک' }, lat: 36.87, lng: 42.99 },
  erbil: { names: { en: 'Erbil', ar: 'أربيل', ckb: 'هەولێر' }, lat: 36.18, lng: 44.01 },
  halabja: { names: { en: 'Halabja', ar: 'حلبجة', ckb: 'هەڵەبجە' }, lat: 35.18, lng: 45.99 },
  karbala: { names: { en: 'Karbala', ar: 'كربلاء', ckb: 'کەربەلا' }, lat: 32.62, lng: 44.02 },
  kirkuk: { names: { en: 'Kirkuk', ar: 'كركوك', ckb: 'کەرکووک' }, lat: 35.47, lng: 44.39 },
  maysan: { names: { en: 'Maysan', ar: 'ميسان', ckb: 'میسان' }, lat: 31.84, lng: 47.14 },
  muthanna: { names: { en: 'Muthanna', ar: 'المثنى', ckb: 'موسەننا' }, lat: 31.33, lng: 45.29 },
  najaf: { names: { en: 'Najaf', ar: 'النجف', ckb: 'نەجەف' }, lat: 32.03, lng: 44.35 },
  nineveh: { names: { en: 'Nineveh', ar: 'نينوى', ckb: 'نەینەوا' }, lat: 36.34, lng: 43.12 },
  qadisiyyah: {
    names: { en: 'Qadisiyyah', ar: 'القادسية', ckb: 'قادسییە' },
    lat: 31.99,
    lng: 44.93,
  },
  saladin: { names: { en: 'Saladin', ar: 'صلاح الدين', ckb: 'سەڵاحەدین' }, lat: 34.62, lng: 43.68 },
  sulaymaniyah: {
    names: { en: 'Sulaymaniyah', ar: 'السليمانية', ckb: 'سلێمانی' },
    lat: 35.56,
    lng: 45.43,
  },
  wasit: { names: { en: 'Wasit', ar: 'واسط', ckb: 'واسیت' }, lat: 32.51, lng: 45.82 },
};

export type GovernorateId = keyof typeof GOVERNORATES;
export const GOVERNORATE_IDS = Object.keys(GOVERNORATES) as GovernorateId[];
export const governorateSchema = z.enum(GOVERNORATE_IDS);
