// Eidiyas, in Sorani.
import type { eidiya as source } from '../en/eidiya';
import type { Translation } from '../translation';

export const eidiya: Translation<typeof source> = {
  name: 'جەژنانە',
  nameForEach: 'جەژنانە، بۆ هەر کەس',
  send: 'ناردنی جەژنانە',
  shareCount: 'ژمارەی بەشەکان',
  greeting: 'پیرۆزبایی (ئارەزوومەندانە)',
  usualGreeting: 'جەژنتان پیرۆز!',
  pinHelp: 'ژمارە نهێنییەکەت بنووسە بۆ گرتنی ئەم بڕە بۆ ٢٤ کاتژمێر. ئەوەی نەکرێتەوە هی خۆتە.',
  line: 'جەژنانە: {{greeting}}',
  from: 'لە {{name}}',
  open: 'بیکەوە',
  breakSeal: 'زەرفەکە بکەوە',
  envelope: 'زەرفە داخراوەکە',
  replay: 'دووبارە کردنەوەکەی ببینە',
  openedCount: '{{done, grouped}} لە {{all, grouped}} کراوەتەوە',
  holding: 'جەژنانە: {{amount}} گیراوە',
  sentTitle: 'جەژنانەکەت نێردرا',
  sentHelp: 'زەرفەکەی لە گفتوگۆکەیە.',
  standings: {
    sealed: 'پێش {{time}} بیکەوە',
    opened: '{{amount}} گەیشتە جزدانەکەت',
    waiting: 'ئەوەی تا {{time}} نەکرێتەوە هی خۆتە.',
    empty: 'هەموو بەشەکان کراونەتەوە.',
    over: 'کاتی تەواو بوو. ئەوەی مابوو بۆ نێرەر مایەوە.',
    notYours: 'بۆ ئەوانەیە کە لە کاتی ناردنیەوە لە گفتوگۆکەدان.',
  },
  refusals: {
    'eidiya-empty': 'ئەوانی تر خێراتر بوون: هەموو بەشەکان کراونەتەوە.',
    'eidiya-not-yours': 'ئەم جەژنانەیە بۆ ئەوانەیە کە لە کاتی ناردنی لێرە بوون.',
    'eidiya-out-of-reach':
      'ئێستا ناتوانیت پارە لەم کەسە وەربگریت. ئەگەر تەنها لە ناسیاوەکانت وەردەگریت، سەرەتا زیادی بکە.',
    'eidiya-over': 'ئەم جەژنانەیە چیتر ناکرێتەوە.',
    'eidiya-share-count': 'ژمارەیەک لە ١ تا ١٠٠ بنووسە.',
    'eidiya-too-many-shares': 'بەشەکان لە ژمارەی کەسەکان زیاترن.',
    'too-many-eidiyas': '٣٠ جەژنانەت هێشتا نەکراونەتەوە. دوای تەواوبوونی یەکێکیان ئەمە بنێرە.',
  },
};
