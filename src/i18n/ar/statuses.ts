// The Statuses tab, in Arabic.
import type { statuses as source } from '../en/statuses';
import type { Translation } from '../translation';

export const statuses: Translation<typeof source> = {
  tab: 'الحالات',
  emptyTitle: 'لا توجد حالات بعد',
  emptyHelp: 'تظهر هنا لحظات جهات اتصالك ليوم واحد.',
};
