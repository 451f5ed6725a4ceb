// Changes to a chat, in Arabic.
import type { notices as source } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof source> = {
  generic: 'تم تحديث المحادثة',
  anAdmin: 'أحد المشرفين',
  someone: 'شخص ما',
  toMe: {
    added: '{{actor}} أضافك',
    addedWithOthers: '{{actor}} أضافك مع {{names}}',
    demoted: '{{actor}} أعفاك من الإشراف',
    promoted: '{{actor}} عيّنك مشرفاً',
    removed: '{{actor}} أزالك',
  },
  comma: '،',
  andMore: '{{names}} و{{more, grouped}} غيرهم',
  byMe: {
    added: 'أضفت {{names}}',
    created: 'أنشأت «{{title}}»',
    demoted: 'أعفيت {{names}} من الإشراف',
    joined: 'انضممت عبر رابط الدعوة',
    left: 'غادرت',
    linkReset: 'غيّرت رابط الدعوة',
    photoChanged: 'غيّرت الصورة',
    promoted: 'عيّنت {{names}} مشرفاً',
    removed: 'أزلت {{names}}',
    renamed: 'غيّرت الاسم إلى «{{title}}»',
    timerOff: 'أوقفت الرسائل المؤقتة',
    timerOn: 'جعلت الرسائل الجديدة تختفي بعد {{timer}}',
    tookOver: 'أصبحت المالك',
  },
  byOther: {
    added: '{{actor}} أضاف {{names}}',
    created: '{{actor}} أنشأ «{{title}}»',
    demoted: '{{actor}} أعفى {{names}} من الإشراف',
    joined: '{{actor}} انضم عبر رابط الدعوة',
    left: '{{actor}} غادر',
    linkReset: '{{actor}} غيّر رابط الدعوة',
    photoChanged: '{{actor}} غيّر الصورة',
    promoted: '{{actor}} عيّن {{names}} مشرفاً',
    removed: '{{actor}} أزال {{names}}',
    renamed: '{{actor}} غيّر الاسم إلى «{{title}}»',
    timerOff: '{{actor}} أوقف الرسائل المؤقتة',
    timerOn: '{{actor}} جعل الرسائل الجديدة تختفي بعد {{timer}}',
    tookOver: '{{actor}} أصبح المالك',
  },
};
