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
  requested: 'تم الطلب',
  private: 'هذا الحساب خاص',
  privateHelp: 'لا يرى ريلزه ومنشوراته إلا المتابِعون المقبولون.',
  followRequests: 'طلبات المتابعة',
  accept: 'قبول',
  acceptNamed: 'قبول {{name}}',
  declineNamed: 'رفض {{name}}',
  remove: 'إزالة',
  removeNamed: 'إزالة {{name}}',
  removeFollower: 'إزالة المتابِع',
  removeTitle: 'إزالة {{name}} من متابِعيك؟',
  removeHelp: 'لن نرسل أي إشعار. وإذا كان حسابك خاصاً فلا متابعة جديدة إلا بموافقتك.',
  show: 'عرض',
  counts: {
    requests: 'الطلبات',
    posts: 'المنشورات',
    followers: 'المتابِعون',
    following: 'يتابع',
  },
  sections: { posts: 'المنشورات', reels: 'ريلز', tagged: 'الإشارات' },
  nobodyYet: 'لا أحد بعد',
  nobodyHelp: {
    requests: 'يظهر هنا من يطلبون متابعتك.',
    followers: 'يظهر هنا من يتابعون هذا الحساب.',
    following: 'يظهر هنا من يتابعهم هذا الحساب.',
  },
  refusals: {
    'bio-too-long': 'لا تزيد النبذة على ١٥٠ حرفاً في ٥ أسطر.',
    'follow-request-gone': 'أُلغي هذا الطلب.',
    'following-too-many': 'يمكنك متابعة ١٬٠٠٠ شخص كحد أقصى. ألغِ متابعة أحدهم أولاً.',
  },
};
