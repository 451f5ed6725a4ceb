// The Activity list, in Arabic.
import type { activity as source } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof source> = {
  title: 'النشاط',
  unseen: 'جديد',
  newFollower: 'متابعة جديدة',
  emptyTitle: 'لا شيء بعد',
  emptyHelp: 'تظهر هنا الأموال والهدايا والإعجابات والتعليقات والإشارات.',
  transferIn: {
    title: 'وصلك مبلغ',
    body: '{{amount}} من {{name}}',
  },
  giftIn: {
    title: 'وصلتك هدية',
    body: 'هدية بقيمة {{amount}} من {{name}}',
  },
  returnIn: {
    title: 'أُعيد إليك مبلغ',
    body: '{{amount}} من {{name}}',
  },
  eidiyaOut: {
    title: 'فُتحت عيديتك',
    body: '{{amount}} إلى {{name}}',
  },
  topup: {
    title: 'تمت تعبئة محفظتك',
    body: 'أُضيف {{amount}} عن طريق {{name}}',
  },
  withdrawal: {
    title: 'اكتمل السحب',
    body: '{{amount}} نقداً من {{name}}',
  },
};
