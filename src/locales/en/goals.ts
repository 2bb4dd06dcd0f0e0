export const goals = {
  title: 'Daily goals',
  summary: '{{cholesterol}} cholesterol · {{calories}}',
  appliesFromToday: 'A new goal applies from today. Earlier days keep the goal they had.',
  cholesterolMg: {
    label: 'Daily cholesterol goal',
    hint: 'Food labels use 300 mg. The TLC diet for raised LDL keeps under 200 mg.',
  },
  kcal: { label: 'Daily calorie goal', hint: 'This also sets your guide for saturated fat.' },
  disclaimer: 'Lipidary gives no medical advice; agree your goals with your doctor.',
} as const;
