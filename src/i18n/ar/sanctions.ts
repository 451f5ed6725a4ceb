// Decisions as members are told them, and appeals, in Arabic.
import type { sanctions as source } from '../en/sanctions';
import type { Translation } from '../translation';

export const sanctions: Translation<typeof source> = {
  title: 'القرارات والاعتراضات',
  review: 'التفاصيل',
  none: 'لا قرارات بشأنك',
  noneHelp: 'إذا أزال المشرفون شيئاً لك أو أوقفوا حسابك فسيظهر السبب هنا.',
  removed: 'ما أُزيل',
  appeal: 'اعتراض',
  appealHelp: 'يمكنك الاعتراض مرة واحدة، وسينظر فيه مشرف آخر.',
  why: 'لماذا القرار خاطئ؟',
  send: 'إرسال الاعتراض',
  appeals: {
    open: 'اعتراضك بانتظار مشرف آخر.',
    granted: 'أُلغي القرار بعد اعتراضك. يمكنك نشر ما أُزيل من جديد.',
    refused: 'ثبّت مشرف آخر هذا القرار.',
  },
  told: {
    contentRemoved: {
      title: 'أزال المشرفون محتوى لك',
      body: 'السبب: {{reason}}. يمكنك الاعتراض مرة واحدة.',
    },
    suspended: { title: 'أُوقف حسابك', body: 'السبب: {{reason}}. يمكنك الاعتراض مرة واحدة.' },
    reportActioned: {
      title: 'تمت مراجعة بلاغك',
      body: '{{reason}}: اتخذ المشرفون إجراءً. شكراً لك.',
    },
    reportDismissed: {
      title: 'تمت مراجعة بلاغك',
      body: '{{reason}}: لم يجد المشرفون مخالفة. ما زال بإمكانك الحظر.',
    },
    appealGranted: { title: 'قُبل اعتراضك', body: 'أُلغي القرار.' },
    appealRefused: { title: 'لم يُقبل اعتراضك', body: 'يبقى القرار سارياً.' },
  },
  refusals: {
    'already-appealed': 'سبق الاعتراض على هذا القرار.',
    'appeal-empty': 'يرجى ذكر سبب الاعتراض.',
    'own-decision': 'هذا قرارك، فيجب أن ينظر في الاعتراض مشرف آخر.',
  },
};
