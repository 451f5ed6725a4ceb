// Reels, statuses and posts on their way out, in Sorani.
import type { publishing as source } from '../en/publishing';
import type { Translation } from '../translation';

export const publishing: Translation<typeof source> = {
  reel: {
    uploading: 'ڕیڵەکەت بار دەکرێت… {{percent, grouped}}٪',
    waiting: 'کە پەیوەندی گەڕایەوە ڕیڵەکەت بڵاو دەکرێتەوە.',
    processing: 'ڕیڵەکەت ئامادە دەکرێت…',
    failed: 'ڕیڵەکەت بڵاو نەکرایەوە.',
    discard: 'واز لەم ڕیڵە دەهێنیت؟',
    draft: 'ڕیڵێکی تەواونەکراوت هەیە.',
    discardHelp: 'بڵاو ناکرێتەوە.',
  },
  status: {
    uploading: 'ستۆرییەکەت بار دەکرێت… {{percent, grouped}}٪',
    waiting: 'کە پەیوەندی گەڕایەوە ستۆرییەکەت بڵاو دەکرێتەوە.',
    processing: 'ستۆرییەکەت بڵاو دەکرێتەوە…',
    failed: 'ستۆرییەکەت بڵاو نەکرایەوە.',
    discard: 'واز لەم ستۆرییە دەهێنیت؟',
    discardHelp: 'بڵاو ناکرێتەوە.',
    draft: 'ستۆرییەکی تەواونەکراوت هەیە.',
  },
  post: {
    uploading: 'پۆستەکەت بار دەکرێت… {{percent, grouped}}٪',
    waiting: 'کە پەیوەندی گەڕایەوە پۆستەکەت بڵاو دەکرێتەوە.',
    processing: 'پۆستەکەت بڵاو دەکرێتەوە…',
    failed: 'پۆستەکەت بڵاو نەکرایەوە.',
    discard: 'واز لەم پۆستە دەهێنیت؟',
    discardHelp: 'بڵاو ناکرێتەوە.',
    draft: 'پۆستێکی تەواونەکراوت هەیە.',
  },
  edit: 'دەستکاری',
  keepDraft: 'وەک ڕەشنووس بیهێڵەوە',
  draftHelp: 'ڕەشنووس لەسەر ئەم مۆبایلە دەمێنێتەوە تا دواتر تەواوی بکەیت.',
  lostAtSignOut: 'ئەو ڕیڵ و ستۆری و پۆستانەی هێشتا بڵاو نەکراونەتەوە لەدەست دەچن.',
};
