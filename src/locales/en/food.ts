import type { FoodCategory } from '@/domain/food/categories';

const categories = {
  fruit: 'Fruit',
  vegetables: 'Vegetables',
  dairyAndEggs: 'Dairy and eggs',
  meat: 'Meat',
  poultry: 'Poultry',
  seafood: 'Fish and seafood',
  legumes: 'Beans, lentils and soy',
  nutsAndSeeds: 'Nuts and seeds',
  bakery: 'Bread and bakery',
  cereals: 'Breakfast cereals',
  grainsAndPasta: 'Rice, grains and pasta',
  fatsAndOils: 'Fats and oils',
  soups: 'Soups',
  saucesAndCondiments: 'Sauces and condiments',
  meals: 'Meals and dishes',
  snacks: 'Snacks',
  sweets: 'Sweets and desserts',
  drinks: 'Drinks',
  bakingAndSpices: 'Baking and spices',
  babyFood: 'Baby food',
  restaurants: 'Restaurants',
  other: 'Other foods',
} as const satisfies Record<FoodCategory, string>;

export const food = {
  categories,
  units: { g: 'g', oz: 'oz', ml: 'ml', flOz: 'fl oz' },
  amount: {
    quantity: 'Quantity',
    unit: 'Unit',
    decrease: 'Decrease amount',
    increase: 'Increase amount',
    otherUnits: '{{count}} more',
    otherUnitsLabel: 'Show {{count}} more portions',
  },
  rowFigures: {
    cholesterolMg: '{{amount}} chol.',
    satFatG: '{{amount}} sat. fat',
    kcal: '{{amount}} kcal',
  },
  unknownNutrient: 'unknown',
  quickEntry: 'Quick entry',
  addToLog: 'Add to log',
  added: 'Added {{name}} to {{meal}}',
  addedMany: 'Added {{count}} foods',
} as const;
