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
  show: 'پیشاندان',
  counts: { posts: 'پۆست', followers: 'فۆڵۆوەر', following: 'فۆڵۆکراو' },
  sections: { posts: 'پۆستەکان', reels: 'ڕیڵز', tagged: 'تاگکراو' },
  nobodyYet: 'هێشتا کەس نییە',
  nobodyHelp: {
    followers: 'ئەوانەی فۆڵۆی ئەم هەژمارە دەکەن لێرە دەردەکەون.',
    following: 'ئەوانەی ئەم هەژمارە فۆڵۆیان دەکات لێرە دەردەکەون.',
  },
  refusals: {
    'bio-too-long': 'دەربارە نابێت لە ١٥٠ پیت و ٥ دێڕ زیاتر بێت.',
    'following-too-many': 'دەتوانیت تا ١٬٠٠٠ کەس فۆڵۆ بکەیت. سەرەتا فۆڵۆی کەسێک لابە.',
  },
};
