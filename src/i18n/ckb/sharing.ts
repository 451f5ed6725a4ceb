// What comes from other apps, and the invite page, in Sorani.
import type { sharing as source } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof source> = {
  title: 'ناردن بۆ گفتوگۆیەک',
  files: 'فایلەکان بۆ ناردن: {{number}}',
  inviteHelp:
    'بانگهێشت کراویت بۆ گفتوگۆیەک لە ئیستیکان. ئەپەکە دابمەزرێنە، پاشان بگەڕێوە بۆ ئەم بەستەرە.',
  openInvite: 'کردنەوە لە ئیستیکان',
};
