// What comes from other apps, and the invite page, in Arabic.
import type { sharing as source } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof source> = {
  title: 'إرسال إلى محادثة',
  files: 'الملفات المراد إرسالها: {{number}}',
  inviteHelp: 'لديك دعوة إلى محادثة على استكان. ثبّت التطبيق ثم ارجع إلى هذا الرابط.',
  openInvite: 'فتح في استكان',
};
