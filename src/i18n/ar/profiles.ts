// Profiles and following, in Arabic.
import type { profiles as source } from '../en/profiles';
import type { Translation } from '../translation';

export const profiles: Translation<typeof source> = {
  title: 'الملف الشخصي',
  open: 'الملف الشخصي لـ {{name}}',
  more: 'خيارات أخرى',
  bio: 'نبذة',
  message: 'مراسلة',
  follow: 'متابعة',
  unfollow: 'إلغاء المتابعة',
  show: 'عرض',
  counts: { posts: 'المنشورات', followers: 'المتابِعون', following: 'يتابع' },
  sections: { posts: 'المنشورات', reels: 'ريلز', tagged: 'الإشارات' },
  nobodyYet: 'لا أحد بعد',
  nobodyHelp: {
    followers: 'يظهر هنا من يتابعون هذا الحساب.',
    following: 'يظهر هنا من يتابعهم هذا الحساب.',
  },
  refusals: {
    'bio-too-long': 'لا تزيد النبذة على ١٥٠ حرفاً في ٥ أسطر.',
    'following-too-many': 'يمكنك متابعة ١٬٠٠٠ شخص كحد أقصى. ألغِ متابعة أحدهم أولاً.',
  },
};
