export const nutrientGoals = {
  title: 'Nutrient goals',
  summary: 'A limit or a minimum for any nutrient',
  current: 'Your goals',
  set: 'Set a goal',
  change: 'Change goal',
  editLabel: 'Edit nutrient goals',
  formTitle: '{{name}} goal',
  direction: 'Kind of goal',
  directions: { limit: 'Limit', minimum: 'Minimum' },
  amount: 'Daily amount',
  referenceHint: '{{kind}}: {{amount}}',
  remove: 'Remove goal',
  removed: 'Removed the goal for {{name}}',
  coverage: {
    none: 'You have logged no foods yet. Not every food gives a figure for this.',
    complete: 'There is a figure for {{knownCount}} of {{foodCount}} of your recent foods.',
    partial:
      'There is a figure for {{knownCount}} of {{foodCount}} of your recent foods. A day with any of the others shows “at least”.',
  },
  reached: 'Goal reached',
  toGo: '{{amount}} to go',
  toGoAtMost: 'at most {{amount}} to go',
} as const;
