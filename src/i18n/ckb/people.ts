// Contacts and blocking, in Sorani.
import type { people as source } from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof source> = {
  contacts: 'ناسیاوەکان',
  search: 'ناو، ناوی بەکارهێنەر یان ژمارە',
  emptyTitle: 'هێشتا هیچ ناسیاوێکت نییە',
  emptyHelp: 'ناوی بەکارهێنەر یان ژمارەی مۆبایلی هاوڕێکەت بە تەواوی بنووسە بۆ دۆزینەوەی.',
  nobodyFound: 'کەس نەدۆزرایەوە',
  add: 'زیادکردن',
  addNamed: 'زیادکردنی {{name}}',
  addContact: 'زیادکردن بۆ ناسیاوەکان',
  removeContact: 'لابردن لە ناسیاوەکان',
  added: '{{name}} بۆ ناسیاوەکانت زیاد کرا',
  removed: '{{name}} لە ناسیاوەکانت لابرا',
  about: 'زانیاریی کەسەکە',
  moreAbout: 'زیاتر دەربارەی {{name}}',
  block: 'بلۆککردن',
  blockTitle: '{{name}} بلۆک دەکەیت؟',
  blockHelp:
    'هیچ کامتان ناتوانێت نامە یان پارە بۆ ئەوی تر بنێرێت، پەیوەندی پێوە بکات یان ستۆری و ڕیڵ و پۆستەکانی ببینێت. ئاگادار ناکرێتەوە.',
  unblock: 'لابردنی بلۆک',
  agent: 'بریکاری ڕێگەپێدراو',
  addressBook: 'هاوڕێکانت لە مۆبایلەکەتدا بدۆزەوە',
  addressBookTitle: 'دەفتەری تەلەفۆن',
  addressBookHelp:
    'ئیستیکان دەپشکنێت کام لە ژمارەکانت ئەندامن. ژمارەکان هەڵناگیرێن و ناوەکان لە مۆبایلەکەت دەرناچن.',
  findFriends: 'هاوڕێکان بدۆزەوە',
  addressBookEmpty: 'هێشتا هیچ کام لە ژمارەکانت لە ئیستیکان نین.',
  refusals: {
    'address-book-denied':
      'ئیستیکان ڕێگەی پێ نەدراوە دەفتەری تەلەفۆنەکەت بخوێنێتەوە. لە ڕێکخستنەکان ڕێگەی بدە، یان بە ناوی بەکارهێنەر بگەڕێ.',
    'cannot-reach': 'لە ئێستادا ناتوانیت بەم کەسە بگەیت.',
    'person-not-found': 'کەس لە ئیستیکان ئەم ناو یان ژمارەیەی نییە.',
    'phone-empty': 'ژمارەی مۆبایلەکەت بنووسە.',
    'phone-invalid': 'یەک ژمارەی مۆبایل بنووسە، تەنها بە ژمارە.',
    'phone-not-iraqi': 'تەنها ژمارەی عێراقی بەکار دێت.',
    'phone-not-mobile': 'ئەمە ژمارەی مۆبایلی عێراقی نییە. بە ٠٧٣ تا ٠٧٩ دەست پێ دەکەن.',
    'phone-too-long': 'ئەم ژمارەیە زۆر درێژە.',
    'phone-too-short': 'ئەم ژمارەیە ناتەواوە.',
    'you-blocked': 'ئەم کەسەت بلۆک کردووە.',
    yourself: 'ئەمە هەژماری خۆتە.',
  },
};
