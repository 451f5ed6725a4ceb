// Profiles and following, in Sorani.
import type { profiles as source } from '../en/profiles';
import type { Translation } from '../translation';

export const profiles: Translation<typeof source> = {
  title: 'پرۆفایل',
  open: 'پرۆفایلی {{name}}',
  more: 'بژاردەی زیاتر',
  bio: 'دەربارە',
  message: 'نامە',
  follow: 'فۆڵۆ',
  unfollow: 'لابردنی فۆڵۆ',
  requested: 'داواکرا',
  private: 'ئەم هەژمارە تایبەتە',
  privateHelp: 'تەنها فۆڵۆوەرە پەسەندکراوەکان ڕیڵ و پۆستەکانی دەبینن.',
  followRequests: 'داواکانی فۆڵۆ',
  accept: 'پەسەند',
  acceptNamed: 'پەسەندکردنی {{name}}',
  declineNamed: 'ڕەتکردنەوەی {{name}}',
  remove: 'لابردن',
  removeNamed: 'لابردنی {{name}}',
  removeFollower: 'لابردنی فۆڵۆوەر',
  removeTitle: '{{name}} لە فۆڵۆوەرەکانت لاببرێت؟',
  removeHelp: 'ئاگادار ناکرێتەوە. ئەگەر هەژمارەکەت تایبەت بێت، دەبێت دووبارە داوای فۆڵۆ بکات.',
  show: 'پیشاندان',
  counts: {
    requests: 'داواکان',
    posts: 'پۆست',
    followers: 'فۆڵۆوەر',
    following: 'فۆڵۆکراو',
  },
  sections: { posts: 'پۆستەکان', reels: 'ڕیڵز', tagged: 'تاگکراو' },
  nobodyYet: 'هێشتا کەس نییە',
  nobodyHelp: {
    requests: 'ئەوانەی داوای فۆڵۆکردنت دەکەن لێرە دەردەکەون.',
    followers: 'ئەوانەی فۆڵۆی ئەم هەژمارە دەکەن لێرە دەردەکەون.',
    following: 'ئەوانەی ئەم هەژمارە فۆڵۆیان دەکات لێرە دەردەکەون.',
  },
  refusals: {
    'bio-too-long': 'دەربارە نابێت لە ١٥٠ پیت و ٥ دێڕ زیاتر بێت.',
    'follow-request-gone': 'ئەم داوایە کشێنراوەتەوە.',
    'following-too-many': 'دەتوانیت تا ١٬٠٠٠ کەس فۆڵۆ بکەیت. سەرەتا فۆڵۆی کەسێک لابە.',
  },
};
