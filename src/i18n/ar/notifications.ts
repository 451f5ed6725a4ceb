// Notifications and their settings, in Arabic.
import type { notifications as source } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof source> = {
  withoutPreview: 'اضغط لترى الجديد.',
  previews: 'إظهار المعاينة',
  previewsHelp: 'تعرض الإشعارات محتوى الرسالة.',
  denied: 'لا يسمح هذا الهاتف لاستكان بعرض الإشعارات.',
  somethingNew: 'لديك جديد في استكان',
  replyUnsent: 'لم يُرسل ردّك',
  connected: 'بانتظار الرسائل والمكالمات',
  inCall: 'مكالمة جارية',
  stayConnected: 'البقاء على اتصال',
  stayConnectedOn: 'تصلك الرسائل والأموال والمكالمات واستكان مغلق.',
  stayConnectedOff: 'لن يصلك شيء حتى تفتح استكان.',
  battery: 'استهلاك البطارية',
  batteryHelp: 'اجعل استكان بلا قيود، وإلا فقد يوقفه الهاتف.',
  understood: 'فهمت',
  delivery: {
    live: 'يبقى استكان على اتصال وهو مغلق لتصلك الرسائل والمكالمات. اجعل استهلاكه للبطارية بلا قيود، وإلا فقد يوقفه الهاتف. يمكنك إيقاف ذلك من الإعدادات.',
    periodic:
      'على الآيفون، لا ترنّ المكالمات إلا واستكان مفتوح. وعند إغلاقه قد تتأخر الإشعارات ساعات، أو لا تصل حتى تفتحه.',
  },
  buttons: {
    reply: 'رد',
    markRead: 'تعليم كمقروءة',
    answer: 'رد',
    decline: 'رفض',
    hangUp: 'إنهاء المكالمة',
  },
  channels: {
    messages: 'الرسائل',
    calls: 'المكالمات',
    money: 'الأموال',
    other: 'نشاطات أخرى',
    lockScreen: 'تذكير شاشة القفل',
    connection: 'البقاء على اتصال',
  },
};
