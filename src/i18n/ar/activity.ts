// The Activity list, in Arabic.
import type { activity as source } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof source> = {
  title: 'النشاط',
  unseen: 'جديد',
  newFollower: 'متابعة جديدة',
  followRequest: 'طلب متابعة',
  followAccepted: 'قُبل طلب متابعتك',
  emptyTitle: 'لا شيء بعد',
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
    title: 'تم الإيداع في محفظتك',
    body: 'أُضيف {{amount}} عن طريق {{name}}',
  },
  withdrawal: {
    title: 'اكتمل السحب',
    body: '{{amount}} نقداً من {{name}}',
  },
  lists: {
    money: 'الأموال',
    social: 'التفاعلات',
  },
  emptyHelp: {
    money: 'تظهر هنا التحويلات والهدايا والإيداعات.',
    social: 'تظهر هنا الإعجابات والتعليقات والإشارات.',
  },
  returnAsked: {
    title: 'طلب إعادة مبلغ',
    body: 'طلب من {{name}} لإعادة {{amount}}',
  },
  returnDeclined: {
    title: 'رُفضت إعادة المبلغ',
    body: 'بقي {{amount}} لدى {{name}}',
  },
  reversalIn: {
    title: 'أُلغيت معاملة',
    body: 'عاد إليك {{amount}} من {{name}}',
  },
  reversalOut: {
    title: 'أُلغيت معاملة',
    body: 'أُعيد {{amount}} إلى {{name}}',
  },
  reversalAsked: {
    title: 'طلب إلغاء إيداع',
    body: 'طلب من {{name}} لإعادة {{amount}}',
  },
  reversalDeclined: {
    title: 'رُفض إلغاء الإيداع',
    body: 'بقي {{amount}} لدى {{name}}',
  },
  eidiyaExpired: {
    title: 'انتهى وقت عيديتك',
    body: 'لم يُفتح {{amount}}، وعاد متاحاً لك',
  },
  withdrawalExpired: {
    title: 'انتهت صلاحية طلب السحب',
    body: 'عاد {{amount}} متاحاً لك',
  },
};
