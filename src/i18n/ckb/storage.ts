// Storage and data, in Sorani.
import type { storage as source } from '../en/storage';
import type { Translation } from '../translation';

export const storage: Translation<typeof source> = {
  title: 'بیرگە و داتا',
  onMobileData: 'داگرتنی خۆکار بە داتای مۆبایل',
  kinds: {
    image: 'وێنەکان',
    voice: 'نامە دەنگییەکان',
    video: 'ڤیدیۆکان',
    document: 'بەڵگەنامەکان',
  },
  onWifi: 'ئەوانی تر چاوەڕێی دەستلێدانن. بە وایفای، وێنە و نامەی دەنگی هەمیشە دادەگیرێن.',
  tapToDownload: 'دەستی لێ بدە بۆ داگرتن',
  total: 'فایلی گفتوگۆکان لەسەر ئەم مۆبایلە: {{size}}',
  empty: 'هیچ گفتوگۆیەک فایلی لەسەر ئەم مۆبایلە نییە.',
  clearTitle: '{{size}} بەتاڵ بکرێتەوە؟',
  clearHelp: 'نامەکان دەمێننەوە. تا لە گفتوگۆکەدا بیت، فایلەکانی لە کاتی کردنەوەدا دادەگیرێنەوە.',
};
