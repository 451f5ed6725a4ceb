// Cutting and mixing a reel, in Arabic.
import type { editor as source } from '../en/editor';
import type { Translation } from '../translation';

export const editor: Translation<typeof source> = {
  length: 'المدة',
  start: 'البداية',
  end: 'النهاية',
  cover: 'الغلاف',
  overlay: 'نص ورسم',
  soundStart: 'يبدأ الصوت عند',
  mix: 'مستوى الصوت',
  mixShares: 'الأصلي {{original, grouped}}٪ · المضاف {{sound, grouped}}٪',
};
