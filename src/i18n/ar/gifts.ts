// Gifts, in Arabic.
import type { gifts as source } from '../en/gifts';
import type { Translation } from '../translation';

export const gifts: Translation<typeof source> = {
  gift: 'هدية',
  send: 'إرسال هدية',
  help: 'يذهب السعر كاملاً إلى محفظة المستلم.',
  named: 'هدية: {{gift}}',
  withPrice: '{{gift}}، {{amount}}',
  emptyTitle: 'لا توجد هدايا حالياً',
  emptyHelp: 'يمكنك إرسال الأموال من المحفظة.',
};
