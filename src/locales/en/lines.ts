export const lines = {
  flags: {
    unmatched: 'Not counted: choose a food',
    unweighed: 'Not counted: enter an amount',
    food: 'Check the food',
    amount: 'Check the amount',
    both: 'Check the food and the amount',
  },
  quoted: '“{{text}}”',
  edit: {
    title: 'Food and amount',
    chooseFood: 'Choose a food',
    changeFood: 'Change food',
    needsAmount: 'What you typed gives no weight for this food. Please choose an amount.',
    done: 'Done',
  },
  meal: {
    title: 'Your meal',
    log_one: 'Log 1 food',
    log_other: 'Log {{count}} foods',
    logSome_one: 'Log {{weighedCount}} of {{count}} food',
    logSome_other: 'Log {{weighedCount}} of {{count}} foods',
  },
} as const;
