// Statements, in Arabic.
import type { statement as source } from '../en/statement';
import type { Translation } from '../translation';

export const statement: Translation<typeof source> = {
  titles: {
    wallet: 'كشف الحساب',
    float: 'كشف رصيد الوكيل',
  },
  help: 'لأي فترة، بصيغة PDF أو CSV',
  dates: {
    label: 'الفترة',
    today: 'اليوم',
    thisMonth: 'هذا الشهر',
    lastMonth: 'الشهر الماضي',
    other: 'فترة أخرى',
  },
  from: 'من يوم',
  to: 'إلى يوم',
  show: 'اعرض الكشف',
  between: 'من {{from}} إلى {{to}}',
  search: 'ابحث باسم أو ملاحظة أو مبلغ',
  found: 'في النتائج: الوارد {{in}}، والصادر {{out}}',
  pdf: 'مشاركة PDF',
  csv: 'مشاركة CSV',
  baghdadTime: 'الوقت بتوقيت بغداد',
  kind: 'النوع',
  name: 'الاسم',
  username: 'اسم المستخدم',
  emptyTitle: 'لا توجد معاملات',
  emptyHelp: 'جرّب فترة أخرى أو بحثاً آخر.',
  refusals: {
    'date-invalid': 'أدخل تاريخاً صحيحاً، والسنة بأربعة أرقام.',
    'dates-reversed': 'اليوم الأخير يسبق اليوم الأول.',
    'too-long-for-pdf': 'يتسع ملف PDF لـ٢٬٠٠٠ معاملة. اختر فترة أقصر، أو شارك ملف CSV.',
  },
};
