// Finding agents, and the agent console, in Arabic.
import type { agents as source } from '../en/agents';
import type { Translation } from '../translation';

export const agents: Translation<typeof source> = {
  in: 'الوكلاء في {{governorate}}',
  governorate: 'المحافظة',
  chooseGovernorate: 'اختر محافظتك',
  changeGovernorate: 'تغيير المحافظة',
  emptyTitle: 'لا يوجد وكلاء هنا بعد',
  emptyHelp: 'يمكن لأي وكيل في أي محافظة أن يخدمك.',
  view: 'طريقة العرض',
  views: {
    list: 'قائمة',
    map: 'خريطة',
  },
  nearestFirst: 'الأقرب أولاً',
  metres: 'على بعد {{number}} م',
  kilometres: 'على بعد {{number}} كم',
  hours: 'من {{opens}} إلى {{closes}}',
  allDay: 'طوال اليوم',
  hoursExcept: '{{hours}}، عدا {{days}}',
  openNow: 'مفتوح الآن',
  closedNow: 'مغلق الآن',
  console: 'لوحة الوكيل',
  retired: 'لم يعد هذا الحساب وكيلاً.',
  float: 'رصيد الوكيل',
  floatIs: 'رصيد الوكيل لديك {{amount}}',
  serve: 'خدمة زبون',
  service: 'الخدمة',
  askForCode: 'أدخل رمز السحب المكوّن من ٦ أرقام من هاتف الزبون.',
  withdrawalCode: 'رمز السحب',
  notCompleted: 'لم تتم العملية',
  topUp: {
    done: 'تمت تعبئة {{amount}}',
    doneHelp: 'احتفظ بالنقد.',
    failedHelp: 'لم يُضف أي مبلغ. أعِد النقد إلى الزبون.',
  },
  cashOut: {
    done: 'ادفع {{amount}} الآن',
    doneHelp: 'أُضيف المبلغ إلى رصيدك. ادفع مرة واحدة لهذا الرقم المرجعي.',
    failedHelp: 'لا تدفع أي نقد.',
  },
  dayBefore: 'اليوم السابق',
  dayAfter: 'اليوم التالي',
  totals: {
    opening: 'الرصيد الافتتاحي',
    in: 'الوارد',
    out: 'الصادر',
    closing: 'الرصيد الختامي',
  },
  quietDayTitle: 'لا معاملات في هذا اليوم',
  quietDayHelp: 'يبدأ اليوم عند منتصف الليل بتوقيت بغداد.',
};
