// Cutting and mixing a reel, in Sorani.
import type { editor as source } from '../en/editor';
import type { Translation } from '../translation';

export const editor: Translation<typeof source> = {
  length: 'درێژی',
  start: 'سەرەتا',
  end: 'کۆتایی',
  cover: 'بەرگ',
  overlay: 'نووسین و وێنەکێشان',
  soundStart: 'سەرەتای دەنگەکە',
  mix: 'بەرزیی دەنگ',
  mixShares: 'ڕەسەن {{original, grouped}}٪ · زیادکراو {{sound, grouped}}٪',
};
