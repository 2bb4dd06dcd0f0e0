export const dateRange = {
  label: 'Date range',
  start: 'From',
  end: 'To',
  span: '{{start}} to {{end}}',
  periods: {
    week: '7 days',
    month: '30 days',
    quarter: '90 days',
    year: '1 year',
    all: 'All time',
    custom: 'Custom',
  },
} as const;
