// Cautions before a payment, and what can be done after one, in Arabic.
import type { recourse as source } from '../en/recourse';
import type { Translation } from '../translation';

export const recourse: Translation<typeof source> = {
  firstPayment: 'لم تحوّل إلى هذا الشخص من قبل.',
  newMember: 'فُتح هذا الحساب خلال هذا الأسبوع.',
  unchecked: 'تعذّر التحقق مما إذا كنت قد حوّلت إلى هذا الشخص من قبل.',
  ask: 'اطلب إعادة المبلغ',
  askHelp: 'يمكن للمستلم إعادته أو الرفض',
  asked: 'طلبت إعادة المبلغ',
  declined: 'رُفضت إعادة المبلغ. إن تعرضت للاحتيال فأبلغ عن هذا التحويل.',
  askedOfYou: 'وصلك طلب من {{name}} لإعادة هذا المبلغ.',
  youDeclined: 'رفضت إعادة هذا المبلغ.',
  marks: {
    asked: 'طُلبت إعادته',
    declined: 'رُفضت إعادته',
  },
  report: 'الإبلاغ عن هذا التحويل',
  reportHelp:
    'يرى المشرفون هذا التحويل واسمك وما تكتبه. يمكنهم إيقاف الحساب، لكن لا يمكنهم استرجاع المبلغ.',
  whatHappened: 'ماذا حدث؟',
  payersWords: 'ما كتبه صاحب التحويل',
};
