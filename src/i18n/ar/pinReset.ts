// Resetting a forgotten PIN, in Arabic.
import type { pinReset as source } from '../en/pinReset';
import type { Translation } from '../translation';

export const pinReset: Translation<typeof source> = {
  title: 'نسيان الرقم السري',
  forgot: 'نسيت رقمك السري؟',
  help: 'تحتاج إعادة التعيين إلى رمز تحقق جديد وانتظار ٧ أيام، كي لا يصل إلى أموالك من يأخذ شريحتك. عند إكمالها يُسجَّل الخروج من أجهزتك الأخرى.',
  sendCode: {
    phone: 'أرسل رمز التحقق إلى هاتفي',
    email: 'أرسل رمز التحقق إلى بريدي',
  },
  remembered: 'تذكرت رقمي السري',
  noCode: 'لم يصلني رمز التحقق',
  waiting:
    'عُد إلى هنا خلال أسبوع بعد {{time}} لاختيار رقم سري جديد. أموالك محفوظة، والرقم القديم يعمل حتى ذلك الحين.',
  pendingNotice: 'يمكن إعادة تعيين رقمك السري ابتداءً من {{time}}. إن لم تطلب ذلك فأوقفه.',
  readyNotice: 'يمكن إعادة تعيين رقمك السري الآن. إن لم تطلب ذلك فأوقفه.',
  cancel: 'إيقاف الطلب',
  finish: 'اختيار رقم سري',
  cancelled: 'أُوقفت إعادة تعيين الرقم السري',
};
