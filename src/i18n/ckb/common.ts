// Words used across the app, in Sorani.
import type { common as source } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  appName: 'ئیستیکان',
  back: 'گەڕانەوە',
  cancel: 'هەڵوەشاندنەوە',
  close: 'داخستن',
  clear: 'سڕینەوە',
  continue: 'بەردەوامبوون',
  delete: 'سڕینەوە',
  done: 'تەواو',
  keep: 'بیهێڵەرەوە',
  save: 'پاشەکەوتکردن',
  loading: 'بار دەکرێت',
  tryAgain: 'دووبارە هەوڵ بدەوە',
  openSettings: 'ڕێکخستنەکان بکەوە',
  offline: 'ئۆفلاین',
  showsWhenOnline: 'کە هێڵ گەڕایەوە ئەمە دەردەکەوێت.',
  discardTitle: 'واز لەوە دەهێنیت کە نووسیوتە؟',
  discardHelp: 'هێشتا پاشەکەوت نەکراوە.',
  discard: 'وازهێنان',
  noConnection: 'پەیوەندی نییە',
  notLoaded: 'بار نەکرا',
  crashTitle: 'هەڵەیەک ڕووی دا',
  crashHelp: 'نامەکانت و پارەکەت پارێزراون.',
  triesLeft_one: 'یەک هەوڵت ماوە.',
  triesLeft_other: '{{count, grouped}} هەوڵت ماوە.',
  refusals: {
    'invalid-request': 'داواکارییەکە ڕوون نەبوو. ئیستیکان نوێ بکەوە و دووبارە هەوڵ بدەوە.',
    'not-allowed': 'هەژمارەکەت ناتوانێت ئەمە بکات.',
    offline: 'تۆ ئۆفلاینیت. پەیوەست ببە و دووبارە هەوڵ بدەوە.',
    'profile-required': 'سەرەتا پرۆفایلەکەت تەواو بکە.',
    'signed-out': 'بۆ بەردەوامبوون دووبارە بچۆ ژوورەوە.',
    'storage-full': 'بیرگەی مۆبایلەکە پڕە. هەندێک شوێن بەتاڵ بکە و دووبارە هەوڵ بدەوە.',
    suspended:
      'هەژمارەکەت ڕاگیراوە، بۆیە ناتوانێت بڵاو بکاتەوە، نامە یان پارە بنێرێت یان پەیوەندی بکات.',
    'too-many-requests': 'داواکاری زۆرە. دوای کاتژمێر {{time}} دووبارە هەوڵ بدەوە.',
    unexpected: 'هەڵەیەک لە ئەپەکەدا ڕووی دا. دووبارە هەوڵ بدەوە.',
    unreachable: 'نەتوانرا پەیوەندی بە ئیستیکانەوە بکرێت. هێڵەکەت بپشکنە.',
  },
};
