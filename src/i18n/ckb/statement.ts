// Statements, in Sorani.
import type { statement as source } from '../en/statement';
import type { Translation } from '../translation';

export const statement: Translation<typeof source> = {
  titles: {
    wallet: 'کەشفی حیساب',
    float: 'کەشفی باڵانسی بریکار',
  },
  help: 'بۆ هەر ماوەیەک، بە PDF یان CSV',
  dates: {
    label: 'ماوە',
    today: 'ئەمڕۆ',
    thisMonth: 'ئەم مانگە',
    lastMonth: 'مانگی پێشوو',
    other: 'ماوەی تر',
  },
  from: 'لە ڕۆژی',
  to: 'تا ڕۆژی',
  show: 'کەشفەکە پیشان بدە',
  between: 'لە {{from}} تا {{to}}',
  search: 'بە ناو، تێبینی یان بڕ بگەڕێ',
  found: 'لە ئەنجامەکاندا: هاتوو {{in}}، ڕۆیشتوو {{out}}',
  pdf: 'ناردنی PDF',
  csv: 'ناردنی CSV',
  baghdadTime: 'کات بە کاتی بەغدا',
  kind: 'جۆر',
  name: 'ناو',
  username: 'ناوی بەکارهێنەر',
  emptyTitle: 'هیچ مامەڵەیەک نییە',
  emptyHelp: 'ماوەیەکی تر یان گەڕانێکی تر تاقی بکەوە.',
  refusals: {
    'date-invalid': 'بەروارێکی دروست بنووسە، ساڵەکە بە چوار ژمارە.',
    'dates-reversed': 'دوا ڕۆژ پێش یەکەم ڕۆژە.',
    'too-long-for-pdf':
      'فایلی PDF تا ٢٬٠٠٠ مامەڵە دەگرێت. ماوەیەکی کورتتر هەڵبژێرە، یان CSV بنێرە.',
  },
};
