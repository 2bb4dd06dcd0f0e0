export const goals = {
  cholesterolMg: {
    label: 'Daily cholesterol goal',
    hint: 'Food labels use 300 mg. The TLC diet for raised LDL keeps under 200 mg.',
  },
  kcal: { label: 'Daily calorie goal', hint: 'This also sets your guide for saturated fat.' },
  disclaimer: 'Lipidary gives no medical advice; agree your goals with your doctor.',
} as const;
