// Eidiyas, in Arabic.
import type { eidiya as source } from '../en/eidiya';
import type { Translation } from '../translation';

export const eidiya: Translation<typeof source> = {
  name: 'عيدية',
  nameForEach: 'عيدية، لكل شخص',
  send: 'إرسال عيدية',
  shareCount: 'عدد الحصص',
  greeting: 'التهنئة (اختيارية)',
  usualGreeting: 'أيامكم سعيدة!',
  pinHelp: 'أدخل رقمك السري لحجز المبلغ ٢٤ ساعة. ما لا يُفتح يبقى لك.',
  line: 'عيدية: {{greeting}}',
  from: 'من {{name}}',
  open: 'افتح',
  breakSeal: 'افتح الظرف',
  envelope: 'الظرف المختوم',
  replay: 'شاهد الفتح مرة أخرى',
  openedCount: 'فُتح {{done, grouped}} من {{all, grouped}}',
  holding: 'عيدية: {{amount}} محجوزة',
  sentTitle: 'أُرسلت عيديتك',
  sentHelp: 'ظرفها في المحادثة.',
  standings: {
    sealed: 'افتحها قبل {{time}}',
    opened: 'وصلت {{amount}} إلى محفظتك',
    waiting: 'ما لا يُفتح قبل {{time}} يبقى لك.',
    empty: 'فُتحت كل الحصص.',
    over: 'انتهى وقتها، وبقي الباقي للمرسل.',
    notYours: 'هي لمن بقي في المحادثة منذ إرسالها.',
  },
  refusals: {
    'eidiya-empty': 'سبقك الآخرون، وفُتحت كل الحصص.',
    'eidiya-not-yours': 'هذه العيدية لمن كانوا هنا وقت إرسالها.',
    'eidiya-out-of-reach':
      'لا يمكنك استلام أموال من هذا الشخص حالياً. إن كنت تقبلها من جهات اتصالك فقط فأضفه أولاً.',
    'eidiya-over': 'لم يعد ممكناً فتح هذه العيدية.',
    'eidiya-share-count': 'أدخل عدد حصص من ١ إلى ١٠٠.',
    'eidiya-too-many-shares': 'عدد الحصص أكبر من عدد من يمكنهم فتحها.',
    'too-many-eidiyas': 'لديك ٣٠ عيدية لم تُفتح بعد. أرسل هذه بعد انتهاء إحداها.',
  },
};
