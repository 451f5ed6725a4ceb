// Resetting a forgotten PIN, in Arabic.
import type { pinReset as source } from '../en/pinReset';
import type { Translation } from '../translation';

export const pinReset: Translation<typeof source> = {
  title: 'نسيان الرمز السري',
  forgot: 'نسيت رمزك السري؟',
  help: 'تحتاج إعادة التعيين إلى رمز جديد وانتظار ٧ أيام، كي لا يصل إلى أموالك من يأخذ شريحتك. عند إكمالها يُسجَّل الخروج من أجهزتك الأخرى.',
  sendCode: {
    phone: 'أرسل رمزاً إلى هاتفي',
    email: 'أرسل رمزاً إلى بريدي',
  },
  remembered: 'تذكرت رمزي السري',
  noCode: 'لم يصلني رمز',
  waiting:
    'عُد إلى هنا خلال أسبوع بعد {{time}} لاختيار رمز سري جديد. أموالك محفوظة، والرمز القديم يعمل حتى ذلك الحين.',
  pendingNotice: 'يمكن إعادة تعيين رمزك السري ابتداءً من {{time}}. إن لم تطلب ذلك فأوقفه.',
  readyNotice: 'يمكن إعادة تعيين رمزك السري الآن. إن لم تطلب ذلك فأوقفه.',
  cancel: 'إيقاف الطلب',
  finish: 'اختيار رمز',
  cancelled: 'أُوقفت إعادة تعيين الرمز السري',
};
