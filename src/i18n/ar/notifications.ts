// Notifications and their settings, in Arabic.
import type { notifications as source } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof source> = {
  title: 'الإشعارات',
  withoutPreview: 'اضغط لترى الجديد.',
  previews: 'إظهار المعاينة',
  previewsHelp: 'تعرض الإشعارات محتوى الرسالة.',
  denied: 'لا يسمح هذا الهاتف لاستكان بعرض الإشعارات.',
};
