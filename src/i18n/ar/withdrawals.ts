// Withdrawal requests, in Arabic.
import type { withdrawals as source } from '../en/withdrawals';
import type { Translation } from '../translation';

export const withdrawals: Translation<typeof source> = {
  help: 'احصل على رمز السحب، واستلم النقد من أي وكيل خلال ٢٤ ساعة.',
  requests: 'طلباتك',
  requested: 'وقت الطلب',
  madeAt: 'طلب سحب، {{time}}',
  codeFor: 'رمز السحب لمبلغ {{amount}}',
  validUntil: 'صالح حتى {{time}}',
  cancel: 'إلغاء طلب السحب',
  cancelTitle: 'هل تريد إلغاء طلب السحب؟',
  cancelHelp: 'سيتوقف رمز السحب عن العمل، ويعود المبلغ متاحاً لك.',
  release: 'فكّ حجز المبلغ',
  states: {
    pending: 'قيد الانتظار',
    completed: 'مكتمل',
    expired: 'منتهي الصلاحية',
    cancelled: 'ملغى',
  },
  explained: {
    pending:
      'اعرض رمز السحب ورقم المحفظة على الوكيل في مكتبه فقط. لا تعطهما لأحد عبر الهاتف أو المحادثة.',
    completed: 'أكمل الوكيل الطلب ليسلّمك هذا المبلغ نقداً.',
    expired: 'لم يُستلم خلال ٢٤ ساعة، وبقي المبلغ في محفظتك.',
    cancelled: 'لم يعد رمز السحب يعمل، وبقي المبلغ في محفظتك.',
  },
};
