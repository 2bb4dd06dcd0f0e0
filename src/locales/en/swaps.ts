export const swaps = {
  title: 'A better choice',
  insteadOf: 'Instead of {{name}}',
  savings: {
    satFatG: '{{amount}} less saturated fat',
    cholesterolMg: '{{amount}} less cholesterol',
  },
} as const;
