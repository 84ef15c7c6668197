export default {
  label: 'Period',
  today: 'Today',
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',
  last90Days: 'Last 90 days',
  last12Months: 'Last 12 months',
  year: 'Year {{year}}',
  quarter: 'Quarter {{quarter}}, {{year}}',
};
