export const addFood = {
  title: 'Add Food',
  changeMeal: '{{meal}}, change meal',
  addAmount: 'Add {{amount}} of {{name}}',
  tabs: {
    search: 'Search',
    browse: 'Browse',
    recent: 'Recent',
    favorites: 'Favourites',
    custom: 'Custom',
  },
  search: {
    label: 'Search foods',
    oftenLogged: 'Often logged',
    yourFoods: 'Your foods',
    allFoods: 'All foods',
    foodPrompt: {
      title: 'Find a food',
      message: 'Type at least {{minLength}} letters of a food, a brand or a restaurant.',
    },
    mealPrompt: {
      title: 'What did you eat?',
      message:
        'Type at least {{minLength}} letters of a food, a brand or a restaurant. Or type a whole meal, such as “2 eggs and a banana”.',
    },
    noMatches: {
      title: 'No foods match',
      message: 'Try fewer words, or enter the food from its label.',
    },
  },
  browse: { foodCount_one: '1 food', foodCount_other: '{{formattedCount}} foods' },
  empty: {
    recent: { title: 'Nothing viewed yet', message: 'Foods that you open will be listed here.' },
    favorites: {
      title: 'No favourites yet',
      message: 'Open a food and tap the heart to keep it here.',
    },
    custom: {
      title: 'No custom foods yet',
      message: 'Enter a food or a supplement from its label once, then log it with a tap.',
    },
  },
  catalog: {
    installing: 'Setting up the food catalogue',
    percent: '{{percent}}%',
    meanwhile: 'Your own foods and Quick Entry work meanwhile.',
    failed:
      'The food catalogue could not be loaded. Your log and your own foods are safe. Check that storage is not full, then retry.',
    storageFull:
      'The food catalogue could not be set up because storage is full. Your log and your own foods are safe. Free some space, then retry.',
  },
} as const;
