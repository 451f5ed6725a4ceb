// Months, weekdays and date patterns, in English.
export const calendar = {
  months: 'January|February|March|April|May|June|July|August|September|October|November|December',
  weekdays: 'Sunday|Monday|Tuesday|Wednesday|Thursday|Friday|Saturday',
  am: 'AM',
  pm: 'PM',
  today: 'Today',
  yesterday: 'Yesterday',
  dayMonth: '{{day}} {{month}}',
  dayMonthYear: '{{day}} {{month}} {{year}}',
  dateAndTime: '{{date}}, {{time}}',
};
