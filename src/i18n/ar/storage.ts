// Storage and data, in Arabic.
import type { storage as source } from '../en/storage';
import type { Translation } from '../translation';

export const storage: Translation<typeof source> = {
  title: 'التخزين والبيانات',
  onMobileData: 'التنزيل التلقائي على بيانات الهاتف',
  kinds: {
    image: 'الصور',
    voice: 'الرسائل الصوتية',
    video: 'مقاطع الفيديو',
    document: 'المستندات',
  },
  onWifi: 'الباقي ينتظر لمستك. على الواي فاي تُنزَّل الصور والرسائل الصوتية دائماً.',
  tapToDownload: 'المس للتنزيل',
  total: 'ملفات المحادثات على هذا الهاتف: {{size}}',
  empty: 'لا توجد ملفات لأي محادثة على هذا الهاتف.',
  clearTitle: 'إخلاء {{size}}؟',
  clearHelp: 'تبقى الرسائل. وما دمت في المحادثة تُنزَّل ملفاتها من جديد عند فتحها.',
};
