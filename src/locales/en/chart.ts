export const chart = {
  needsMorePoints: 'Log more days to see a trend',
  event: '{{label}}, {{date}}',
  description: {
    heading: '{{title}} chart, {{range}}',
    point: '{{value}} on {{date}}',
    allPoints: '{{label}}: {{points}}',
    summary:
      '{{label}}: {{total}} values, first {{first}}, latest {{latest}}, lowest {{lowest}}, highest {{highest}}',
    goalStep: '{{value}} from {{date}}',
  },
} as const;
