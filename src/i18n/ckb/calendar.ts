// Months, weekdays and date patterns, in Sorani.
import type { calendar as source } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof source> = {
  months:
    'کانوونی دووەم|شوبات|ئازار|نیسان|ئایار|حوزەیران|تەممووز|ئاب|ئەیلوول|تشرینی یەکەم|تشرینی دووەم|کانوونی یەکەم',
  weekdays: 'یەکشەممە|دووشەممە|سێشەممە|چوارشەممە|پێنجشەممە|هەینی|شەممە',
  am: 'پ.ن',
  pm: 'د.ن',
  today: 'ئەمڕۆ',
  yesterday: 'دوێنێ',
  dayMonth: '{{day}}ی {{month}}',
  dayMonthYear: '{{day}}ی {{month}}ی {{year}}',
  dateAndTime: '{{date}}، {{time}}',
};
