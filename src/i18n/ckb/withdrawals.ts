// Withdrawal requests, in Sorani.
import type { withdrawals as source } from '../en/withdrawals';
import type { Translation } from '../translation';

export const withdrawals: Translation<typeof source> = {
  help: 'کۆدی ڕاکێشان وەربگرە و لە ماوەی ٢٤ کاتژمێردا کاشەکە لە هەر بریکارێک وەربگرە.',
  requests: 'داواکارییەکانت',
  requested: 'کاتی داواکاری',
  madeAt: 'ڕاکێشان، {{time}}',
  codeFor: 'کۆدی ڕاکێشان بۆ {{amount}}',
  validUntil: 'کار دەکات تا {{time}}',
  cancel: 'هەڵوەشاندنەوەی ڕاکێشان',
  cancelTitle: 'ڕاکێشانەکە هەڵبوەشێتەوە؟',
  cancelHelp: 'کۆدی ڕاکێشان لە کار دەکەوێت و دەتوانیت پارەکە خەرج بکەیتەوە.',
  release: 'ئازادکردنی پارەکە',
  states: {
    pending: 'چاوەڕوان',
    completed: 'تەواو بوو',
    expired: 'بەسەرچوو',
    cancelled: 'هەڵوەشایەوە',
  },
  explained: {
    pending:
      'کۆدی ڕاکێشان و ژمارەی جزدان تەنها لە نووسینگەی بریکار پیشان بدە. بە تەلەفۆن یان لە چاتدا بە کەسیان مەدە.',
    completed: 'بریکار تەواوی کرد بۆ ئەوەی ئەم بڕەت بە کاش بداتێ.',
    expired: 'لە ماوەی ٢٤ کاتژمێردا وەرنەگیرا. پارەکە لە جزدانەکەتدا مایەوە.',
    cancelled: 'کۆدی ڕاکێشان چیتر کار ناکات. پارەکە لە جزدانەکەتدا مایەوە.',
  },
};
