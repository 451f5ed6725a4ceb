// The account's devices and new sign-ins, in Arabic.
import type { devices as source } from '../en/devices';
import type { Translation } from '../translation';

export const devices: Translation<typeof source> = {
  title: 'الأجهزة',
  help: 'تستطيع هذه الأجهزة قراءة محادثاتك. أخرِج أي جهاز لا تعرفه أو لم يعد معك.',
  thisDevice: 'هذا الجهاز',
  others: 'الأجهزة الأخرى',
  noOthers: 'لا توجد أجهزة أخرى في القائمة.',
  unnamed: 'جهاز بلا اسم',
  inUse: 'قيد الاستخدام الآن',
  lastUsed: 'آخر استخدام: {{time}}',
  signedIn: 'سجّل الدخول: {{time}}',
  end: 'إخراج',
  endOne: {
    label: 'إخراج الجهاز',
    title: 'هل تريد إخراج هذا الجهاز؟',
    help: 'يُسجَّل خروجه فوراً، ويحتاج إلى رمز تحقق جديد.',
    done: 'سُجّل خروج ذلك الجهاز',
  },
  endAll: {
    label: 'إخراج الأجهزة الأخرى',
    title: 'هل تريد إخراج الأجهزة الأخرى؟',
    help: 'يُسجَّل الخروج فوراً من كل هاتف غير هذا، ويحتاج إلى رمز تحقق جديد.',
    done: 'سُجّل الخروج من أجهزتك الأخرى',
  },
  signInNotice: 'دخول جديد إلى حسابك: {{device}}، {{time}}.',
  pinNotice: 'وضع جهاز أحدث رقماً سرياً لمحفظتك.',
  wasMe: 'هذا أنا',
  notMe: 'لم أكن أنا',
  secure: 'تأمين حسابك',
  secureHelp:
    'يُسجَّل خروج كل جهاز أحدث من هذا، ويُفعَّل التحقق بخطوتين، فلا يكفي رمز التحقق وحده للدخول.',
  undoHelp: 'يحل رقمك السري محل رقمهم. يُسجَّل خروج كل جهاز أحدث، ويُفعَّل التحقق بخطوتين.',
  secured: 'سُجّل خروج الأجهزة الأحدث',
  alerts: {
    signIn: 'دخول جديد إلى حسابك',
    firstPin: 'وضع جهاز جديد رقمك السري',
    reset: 'طُلبت إعادة تعيين رقمك السري',
  },
  alertHelp: 'إن لم تكن أنت فافتح استكان الآن.',
};
