// Reports, in Arabic.
import type { moderation as source } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof source> = {
  report: 'إبلاغ',
  help: 'تصل إلى فريق الإشراف نسخة مما تبلغ عنه، ولا يُكشف اسمك لأحد.',
  reason: 'السبب',
  reasons: {
    spam: 'رسائل مزعجة',
    abuse: 'إساءة',
    nudity: 'عري',
    fraud: 'احتيال',
    impersonation: 'انتحال شخصية',
    blackmail: 'ابتزاز',
    other: 'سبب آخر',
  },
  targets: {
    channel: 'قناة',
    comment: 'تعليق',
    group: 'مجموعة',
    message: 'رسالة',
    post: 'منشور',
    reel: 'مقطع',
    status: 'حالة',
    user: 'ملف شخصي',
    payment: 'تحويل',
  },
  wordsHint: 'اختياري. ستظهر النتيجة في صفحة النشاط.',
  alsoBlock: 'حظر {{name}} أيضاً',
  send: 'إرسال البلاغ',
  sent: 'أُرسل البلاغ. شكراً لك.',
  refusals: {
    'report-too-long': 'لا يزيد البلاغ على ١٬٠٠٠ حرف.',
  },
};
