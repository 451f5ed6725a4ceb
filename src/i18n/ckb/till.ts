// The till and its poster, in Sorani.
import type { till as source } from '../en/till';
import type { Translation } from '../translation';

export const till: Translation<typeof source> = {
  tools: 'دەخیل، قەرز و سولفە',
  name: 'دەخیل',
  help: 'هەر پارەدانێک کە دەگات بیبینە و بیبیستە',
  open: 'دەخیلەکە بکەوە',
  today: 'هاتووی ئەمڕۆ',
  from: 'لە {{name}}',
  next: 'پارەدانی دواتر ({{number, grouped}})',
  offlineHelp: 'پارەدانە نوێیەکان دەرناکەون تا پەیوەست نەبیتەوە.',
  emptyTitle: 'ئەمڕۆ هیچ پارەدانێک نییە',
  emptyHelp: 'ئەمە بە کراوەیی جێ بهێڵە. هەر پارەدانێک شاشەکە پڕ دەکات.',
  addAmount: 'بڕێک زیاد بکە',
  removeAmount: 'لابردنی بڕەکە',
  amountHelp: 'هەر کەس بارکۆدەکەت سکان بکات، ئامادە دەیبینێت.',
  poster: 'پۆستەر',
  shopName: 'ناوی دووکان',
  save: 'پاشەکەوت وەک وێنە',
  print: 'چاپکردن',
  payHere: 'بە ئیستیکان پارە بدە',
  paysTo: 'پێش پارەدان، لە ناوەکە دڵنیا ببەوە: {{name}}',
  fromPhoto: 'سکان لە وێنەوە',
  refusals: {
    'no-code-in-photo':
      'هیچ بارکۆدێکی ئیستیکان لەو وێنەیەدا نەدۆزرایەوە. وێنەیەکی ڕوونتر تاقی بکەوە.',
  },
};
