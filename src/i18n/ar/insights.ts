// A creator's figures, in Arabic.
import type { insights as source } from '../en/insights';
import type { Translation } from '../translation';

export const insights: Translation<typeof source> = {
  title: 'الإحصاءات',
  earnings: 'أرباحك من الهدايا',
  period: 'الفترة',
  periods: { week: 'أسبوع', month: 'شهر' },
  earlier: 'الفترة السابقة',
  later: 'الفترة التالية',
  measures: {
    views: 'المشاهدات',
    watchThrough: 'شاهدوا حتى النهاية',
    followers: 'متابعون جدد',
    giftsIqd: 'الهدايا',
  },
  percent: '{{number, grouped}}٪',
  bestReels: 'الأكثر مشاهدة',
  noReels: 'تظهر مقاطعك هنا عندما يشاهدها الناس.',
  latestGifts: 'آخر الهدايا',
};
