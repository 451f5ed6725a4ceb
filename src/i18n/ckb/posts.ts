// Posts, in Sorani.
import type { posts as source } from '../en/posts';
import type { Translation } from '../translation';

export const posts: Translation<typeof source> = {
  tab: 'پۆستەکان',
  empty: { posts: 'هێشتا هیچ پۆستێک نییە', tagged: 'هێشتا هیچ تاگێک نییە' },
  emptyHelp: {
    feed: 'پۆستی ئەوانەی فۆڵۆیان دەکەیت لێرە دەردەکەون.',
    posts: 'وێنە و ئەلبوومەکانی ئەم هەژمارە لێرە دەردەکەون.',
    tagged: 'ئەو پۆستانەی ئەم هەژمارەیان تێدا تاگ کراوە لێرە دەردەکەون.',
  },
  goneTitle: 'ئەم پۆستە بەردەست نییە',
  goneHelp: 'لەوانەیە سڕابێتەوە.',

  new: 'پۆستی نوێ',
  first: 'یەکەم پۆستت بڵاو بکەرەوە',
  photos: 'وێنەکان',
  addPhotos: 'زیادکردنی وێنە',
  orderHelp: 'بۆ گۆڕینی ڕیزبەندی دایبگرە و ڕایبکێشە',
  moveEarlier: 'بردنە پێشەوە',
  moveLater: 'بردنە دواوە',
  caption: 'نووسین',
  tagFriends: 'تاگکردنی هاوڕێیان',
  inviteCoAuthor: 'بانگهێشتی هاوبەش',
  coAuthorHelp: 'دوای ڕازیبوونی لە هەردوو پرۆفایل دەردەکەوێت',
  oneCoAuthor: 'پۆست تەنها یەک هاوبەشی دەبێت.',
  andMore: '{{name}} و {{number, grouped}} کەسی تر',
  cannotTag: '{{name}} تاگ یان بانگهێشت ناکرێت. لایبە و دووبارە هەوڵ بدەوە.',
  share: 'بڵاوکردنەوە',

  and: 'و',
  invitation: '{{name}} بانگهێشتی کردوویت ببیتە هاوبەشی ئەم پۆستە. لە هەردوو پرۆفایل دەردەکەوێت.',
  waitingFor: 'چاوەڕێی ڕازیبوونی {{name}}.',
  accept: 'قبووڵکردن',
  decline: 'ڕەتکردنەوە',
  options: 'بژاردەکانی پۆست',
  editCaption: 'دەستکاریی نووسین',
  remove: {
    coAuthor: {
      label: 'جێهێشتنی پۆست',
      title: 'ئەم پۆستە جێدەهێڵیت؟',
      help: 'ئیتر بە ناوی تۆ و لە پرۆفایلەکەتدا دەرناکەوێت.',
    },
    post: {
      label: 'سڕینەوەی پۆست',
      title: 'ئەم پۆستە دەسڕیتەوە؟',
      help: 'وێنە و بەدڵبوون و لێدوانەکانیشی دەسڕێنەوە. دیارییەکانی بۆت دەمێننەوە.',
    },
    tag: {
      label: 'لابردنی تاگەکەم',
      title: 'تاگەکەت لادەبەیت؟',
      help: 'ئیتر لەم پۆستەدا تاگ نابیت.',
    },
  },
  news: {
    coAuthorAccepted: { title: 'بانگهێشتەکەت قبووڵ کرا', body: '{{name}} بووە هاوبەشی پۆستەکەت' },
    coAuthorInvite: { title: 'بانگهێشت بۆ پۆستی هاوبەش', body: 'لەلایەن {{name}}' },
    tag: { title: 'تاگ کرایت', body: 'لە پۆستێکی {{name}}' },
  },
  refusals: {
    'cannot-tag': 'یەکێک لەمانە تاگ یان بانگهێشت ناکرێت.',
    'post-caption-too-long': 'نووسین نابێت لە ٢٬٠٠٠ پیت زیاتر بێت.',
    'post-photo-count': 'پۆست ١ تا ١٠ وێنەی دەبێت.',
    'tag-needs-follower': 'هەژمارەکەت تایبەتە، بۆیە تەنها دەتوانیت فۆڵۆوەرەکانت تاگ بکەیت.',
    'too-many-tags': 'دەتوانیت تا ٢٠ کەس تاگ بکەیت.',
  },
};
