// Calls, in Arabic.
import type { calls as source } from '../en/calls';
import type { Translation } from '../translation';

export const calls: Translation<typeof source> = {
  title: 'المكالمات',
  audio: {
    name: 'مكالمة صوتية',
    incoming: 'مكالمة صوتية واردة',
    missed: 'مكالمة صوتية فائتة',
  },
  video: {
    name: 'مكالمة فيديو',
    incoming: 'مكالمة فيديو واردة',
    missed: 'مكالمة فيديو فائتة',
  },
  phases: {
    calling: 'يرنّ…',
    connecting: 'جارٍ الاتصال…',
    reconnecting: 'جارٍ إعادة الاتصال…',
  },
  endReasons: {
    busy: 'في مكالمة أخرى',
    declined: 'مرفوضة',
    dropped: 'انقطع الاتصال',
    elsewhere: 'تم الرد من جهاز آخر',
    ended: 'انتهت المكالمة',
    failed: 'تعذّر الاتصال',
    unanswered: 'لا رد',
  },
  accept: 'رد',
  decline: 'رفض',
  end: 'إنهاء',
  mute: 'كتم',
  loudspeaker: 'المكبّر',
  camera: 'الكاميرا',
  switchCamera: 'تبديل الكاميرا',
  swapPictures: 'تبديل الصورتين',
  shrink: 'تصغير المكالمة',
  backToCall: 'العودة إلى المكالمة',
  peerMuted: 'ميكروفون الطرف الآخر مكتوم',
  peerCameraOff: 'كاميرا الطرف الآخر مطفأة',
  incoming: 'واردة',
  outgoing: 'صادرة',
  missed: 'فائتة',
  ongoing: 'جارية',
  busy: 'الخط مشغول',
  cancelled: 'ملغاة',
  callBack: 'معاودة الاتصال',
  emptyTitle: 'لا مكالمات بعد',
  noMatches: 'لم نجد مكالمات',
  emptyHelp: 'افتح محادثة واضغط على الهاتف أو الكاميرا. المكالمات مجانية.',
  cannotCall: 'تعذّرت المكالمة',
  refusals: {
    'call-camera-denied': 'يحتاج استكان إلى الكاميرا ليراك الطرف الآخر. اسمح بها من الإعدادات.',
    'call-microphone-denied':
      'يحتاج استكان إلى الميكروفون ليسمعك الطرف الآخر. اسمح به من الإعدادات.',
    'call-suspended': 'انتهت المكالمة لأن حسابك أُوقف.',
    'calls-unavailable': 'المكالمات غير متاحة حالياً.',
    'camera-busy': 'لم تعمل الكاميرا. ربما يستخدمها تطبيق آخر.',
    'in-call': 'انتظر حتى تنتهي مكالمتك.',
  },
};
