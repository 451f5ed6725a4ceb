// Monthly bills, in Arabic.
import type { monthlyBills as source } from '../en/monthlyBills';
import type { Translation } from '../translation';

export const monthlyBills: Translation<typeof source> = {
  name: 'الاشتراكات الشهرية',
  help: 'فواتير مشتركي المولدة دفعة واحدة',
  addSubscriber: 'إضافة مشترك',
  quantity: 'الكمية الشهرية (اختيارية)',
  quantityHelp: 'مثل عدد الأمبيرات. من له كمية تصله فاتورة شهرية.',
  emptyTitle: 'لا يوجد مشتركون بعد',
  emptyHelp: 'حدّد للزبون كمية شهرية، مثل عدد الأمبيرات.',
  bill: 'إصدار الفواتير ({{number, grouped}})',
  unitPrice: 'سعر الوحدة',
  unitPriceHelp: 'مثل سعر الأمبير لهذا الشهر.',
  preview: 'مراجعة الفواتير',
  previewHelp: 'عدد فواتير {{month}}: {{number, grouped}}. لا يرى المشترك إلا فاتورته.',
  send: 'إرسال الفواتير',
  unbilled: 'الكمية {{quantity}}، بلا فاتورة بعد',
  unpaid: 'الباقي: {{amount}}',
  paid: 'مدفوع: {{amount}}',
  refusals: {
    'month-billed': 'صدرت فواتير هذا الشهر للجميع من قبل.',
    'month-out-of-range': 'يمكن إصدار فواتير الشهر الماضي أو الحالي أو القادم.',
    'preview-changed': 'تغيّرت بيانات المشتركين ولم تصدر أي فاتورة. راجع الفواتير من جديد.',
    'quantity-invalid': 'أدخل رقماً أقل من ١٠٬٠٠٠، مثل ٥ أو ٢.٥.',
  },
};
