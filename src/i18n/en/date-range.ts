export const dateRange = {
  presets: {
    thisMonth: 'This month',
    sixMonths: '6 months',
    twelveMonths: 'Year',
    lastMonth: 'Last month',
    thisYear: 'This year',
    lastYear: 'Last year',
  },
  custom: 'Custom',
  customTitle: 'Choose dates',
  startDate: 'From',
  endDate: 'To',
  apply: 'Show these dates',
  endBeforeStart: 'Choose a date on or after the first one',
};
