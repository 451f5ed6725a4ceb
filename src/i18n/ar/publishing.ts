// Reels, statuses and posts on their way out, in Arabic.
import type { publishing as source } from '../en/publishing';
import type { Translation } from '../translation';

export const publishing: Translation<typeof source> = {
  reel: {
    uploading: 'جارٍ رفع مقطعك… {{percent, grouped}}٪',
    waiting: 'سيُنشر مقطعك حين يعود الاتصال.',
    processing: 'جارٍ تجهيز مقطعك…',
    failed: 'لم يُنشر مقطعك.',
    discard: 'هل تتخلى عن هذا المقطع؟',
    draft: 'لديك مقطع غير مكتمل.',
    discardHelp: 'لن يُنشر.',
  },
  status: {
    uploading: 'جارٍ رفع حالتك… {{percent, grouped}}٪',
    waiting: 'ستُنشر حالتك حين يعود الاتصال.',
    processing: 'جارٍ نشر حالتك…',
    failed: 'لم تُنشر حالتك.',
    discard: 'هل تريد تجاهل هذه الحالة؟',
    discardHelp: 'لن تُنشر.',
    draft: 'لديك حالة لم تكتمل.',
  },
  post: {
    uploading: 'جارٍ رفع منشورك… {{percent, grouped}}٪',
    waiting: 'سيُنشر منشورك حين يعود الاتصال.',
    processing: 'جارٍ نشر منشورك…',
    failed: 'لم يُنشر منشورك.',
    discard: 'هل تريد تجاهل هذا المنشور؟',
    discardHelp: 'لن يُنشر.',
    draft: 'لديك منشور لم يكتمل.',
  },
  edit: 'تعديل',
  keepDraft: 'الاحتفاظ بمسودة',
  draftHelp: 'تبقى المسودة على هذا الهاتف لتكملها لاحقًا.',
  lostAtSignOut: 'ستُفقد المقاطع والحالات والمنشورات التي لم تُنشر بعد.',
};
