// Months, weekdays and date patterns, in Arabic.
import type { calendar as source } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof source> = {
  months:
    'كانون الثاني|شباط|آذار|نيسان|أيار|حزيران|تموز|آب|أيلول|تشرين الأول|تشرين الثاني|كانون الأول',
  weekdays: 'الأحد|الاثنين|الثلاثاء|الأربعاء|الخميس|الجمعة|السبت',
  am: 'ص',
  pm: 'م',
  today: 'اليوم',
  yesterday: 'أمس',
  dayMonth: '{{day}} {{month}}',
  dayMonthYear: '{{day}} {{month}} {{year}}',
  dateAndTime: '{{date}}، {{time}}',
};
