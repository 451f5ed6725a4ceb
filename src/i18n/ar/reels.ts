// The Reels tab, in Arabic.
import type { reels as source } from '../en/reels';
import type { Translation } from '../translation';

export const reels: Translation<typeof source> = {
  tab: 'ريلز',
  emptyTitle: 'لا توجد ريلز بعد',
  emptyHelp: 'تظهر هنا مقاطع قصيرة من أنحاء العراق.',
};
