// The chats list and a conversation, in Arabic.
import type { chats as source } from '../en/chats';
import type { Translation } from '../translation';

export const chats: Translation<typeof source> = {
  tab: 'المحادثات',
  search: 'ابحث في المحادثات',
  noMatches: 'لا توجد محادثات مطابقة',
  noMatchesHelp: 'جرّب اسماً آخر، أو ابحث في جهات اتصالك.',
  emptyTitle: 'ابدأ محادثة',
  emptyHelp: 'ابحث عن صديق باسم المستخدم أو الرقم، وسلّم عليه.',
  new: 'جديد',
  newChat: 'محادثة جديدة',
  offlineHelp: 'أنت غير متصل. تنتظر رسائلك هنا وتُرسل عند عودة الاتصال.',
  draft: 'مسودة',
  message: 'رسالة',
  send: 'إرسال',
  retry: 'إعادة المحاولة',
  sayHello: 'لا توجد رسائل بعد',
  sayHelloHelp: 'اكتب أول رسالة في الأسفل.',
  olderNeedConnection: 'تُحمَّل الرسائل الأقدم عند عودة الاتصال.',
  newerNeedConnection: 'تظهر بقية الرسائل عند عودة الاتصال.',
  notFetched: 'بعض الرسائل لم تصل إلى هذا الهاتف.',
  jumpToNewest: 'الانتقال إلى الأحدث',
  stranger: '{{name}} ليس ضمن جهات اتصالك.',
  length: '{{length, grouped}} من {{max, grouped}} حرف',
  unreadDivider: 'رسائل غير مقروءة',
  unread: 'غير المقروءة: {{number}}',
  states: {
    queued: 'في الانتظار',
    sent: 'أُرسلت',
    delivered: 'وصلت',
    read: 'قُرئت',
    failed: 'لم تُرسل',
  },
  refusals: {
    'message-empty': 'اكتب رسالة أولاً.',
    'message-too-long': 'لا تزيد الرسالة على ٤٬٠٠٠ حرف. اختصرها أو أرسلها على أجزاء.',
    'message-too-old': 'انتظرت هذه الرسالة أكثر من ٣٠ يوماً.',
  },
};
