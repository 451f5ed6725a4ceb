// The till and its poster, in Arabic.
import type { till as source } from '../en/till';
import type { Translation } from '../translation';

export const till: Translation<typeof source> = {
  tools: 'الصندوق والديون والسلفة',
  name: 'الصندوق',
  help: 'شاهد واسمع كل دفعة لحظة وصولها',
  open: 'افتح الصندوق',
  today: 'وارد اليوم',
  from: 'من {{name}}',
  next: 'الدفعة التالية ({{number, grouped}})',
  offlineHelp: 'لا تظهر الدفعات الجديدة حتى يعود الاتصال.',
  emptyTitle: 'لا توجد دفعات اليوم',
  emptyHelp: 'اترك هذه الشاشة مفتوحة، وستظهر كل دفعة عليها كاملة.',
  addAmount: 'أضف مبلغاً',
  removeAmount: 'إزالة المبلغ',
  amountHelp: 'يجده جاهزاً من يمسح الباركود.',
  poster: 'ملصق',
  shopName: 'اسم المحل',
  save: 'حفظ كصورة',
  print: 'طباعة',
  payHere: 'ادفع باستكان',
  paysTo: 'قبل الدفع، تأكد من الاسم: {{name}}',
  fromPhoto: 'امسح الباركود من صورة',
  refusals: {
    'no-code-in-photo': 'لم نجد باركود استكان في هذه الصورة. جرّب صورة أوضح.',
  },
};
