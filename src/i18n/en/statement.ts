// Statements, in English.
export const statement = {
  titles: {
    wallet: 'Statement',
    float: 'Float statement',
  },
  help: 'Any dates, as PDF or CSV',
  dates: {
    label: 'Dates',
    today: 'Today',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    other: 'Other dates',
  },
  from: 'First day',
  to: 'Last day',
  show: 'Show statement',
  between: '{{from}} to {{to}}',
  search: 'Search by name, note or amount',
  found: 'Found: {{in}} in, {{out}} out',
  pdf: 'Share PDF',
  csv: 'Share CSV',
  baghdadTime: 'Time in Baghdad',
  kind: 'Kind',
  name: 'Name',
  username: 'Username',
  emptyTitle: 'No transactions',
  emptyHelp: 'Try other dates, or another search.',
  refusals: {
    'date-invalid': 'Enter a real date, with the year in four digits.',
    'dates-reversed': 'The last day is before the first.',
    'too-long-for-pdf':
      'A PDF holds up to 2,000 transactions. Choose fewer days, or share the CSV.',
  },
};
