import { DISHES, DRINKS, FRUIT, MEATS, VEGETABLES } from './candidateGroups';
import { classifyByName, type Classification } from './classifyFood';
import type { SubcategoryCandidates } from './subcategories';

const BREADS: SubcategoryCandidates = ['Bread', 'Rolls and bagels', 'Tortillas and flatbreads'];
const SAUCES: SubcategoryCandidates = [
  'Cooking sauces and gravy',
  'Table sauces',
  'Dips and salsa',
  'Dressings and mayonnaise',
];
const SNACKS: SubcategoryCandidates = [
  'Other snacks',
  'Chips and crisps',
  'Popcorn',
  'Pretzels',
  'Crackers',
  'Cereal and protein bars',
  'Jerky',
  'Nuts',
  'Seeds',
];

/** Patterns for the category names of USDA Branded and Open Food Facts. The first match wins. */
const CATEGORY_RULES: [RegExp, SubcategoryCandidates][] = [
  [/baby|infant/, ['Baby food', 'Infant formula']],
  [
    /meal replacement|weight (control|management)|breakfast drink|specialty formula/,
    ['Protein and meal drinks', 'Cereal and protein bars'],
  ],
  [/supplement|vitamins|health care/, ['Supplements']],
  [/ice.cream|frozen dessert/, ['Ice cream and frozen desserts']],
  [/\bbars\b/, ['Cereal and protein bars']],
  [
    /popcorn, peanuts|^nuts|fruit\/nuts/,
    ['Nuts', 'Seeds', 'Popcorn', 'Dried fruit', 'Other snacks'],
  ],
  [
    /wholesome snacks|dried fruit/,
    ['Dried fruit', 'Canned fruit', 'Candy', 'Chips and crisps', 'Cereal and protein bars'],
  ],
  [/chips/, ['Chips and crisps', 'Pretzels', 'Popcorn']],
  [/cracker/, ['Crackers', 'Cookies and biscuits']],
  [/lunch snacks/, ['Other snacks']],
  [
    /dinner mixes|taco shells/,
    [
      'Tortillas and flatbreads',
      'Mexican dishes',
      'Beans and lentils',
      'Herbs and spices',
      'Cooking sauces and gravy',
    ],
  ],
  [
    /^(?!seasoning|vegetable and|pizza).*mixes|crusts & dough|pastry shells/,
    ['Baking mixes and dough'],
  ],
  [/decorations/, ['Frosting and decorations', 'Chocolate', 'Candy', 'Nuts']],
  [/breakfast sandwiches/, ['Breakfast dishes']],
  [/pancakes/, ['Pancakes and waffles']],
  [
    /biscuits and cakes/,
    ['Cookies and biscuits', 'Cakes and pies', 'Pastries and muffins', 'Cereal and protein bars'],
  ],
  [/cookies|biscuits/, ['Cookies and biscuits', 'Crackers']],
  [/croissants|^pastries$/, ['Pastries and muffins', 'Cakes and pies']],
  [
    /cakes|sweet bakery|pies\/pastries - sweet/,
    ['Cakes and pies', 'Pastries and muffins', 'Cookies and biscuits', 'Pancakes and waffles'],
  ],
  [/snack|^appetizers$/, SNACKS],
  [/^sweets$/, ['Candy', 'Chocolate', 'Jam and sweet spreads', 'Sugar, honey and syrup']],
  [/^chocolate/, ['Chocolate']],
  [/candy|confection|chewing gum/, ['Candy', 'Chocolate']],
  [/pickles/, ['Pickles and olives']],
  [/salad dressing/, ['Dressings and mayonnaise']],
  [/^dips/, ['Dips and salsa']],
  [/^ketchup|other condiments|vinegars/, ['Table sauces']],
  [
    /^desserts|pudding|gelatin|dairy dessert/,
    ['Puddings and desserts', 'Frosting and decorations'],
  ],
  [/sauces|gravy/, SAUCES],
  [
    /seasoning|spices/,
    ['Herbs and spices', 'Cooking sauces and gravy', 'Baking ingredients', 'Salt and pepper'],
  ],
  [/baking/, ['Baking ingredients']],
  [/soup/, ['Soups', 'Stock and broth', 'Stews and chili']],
  [/chili & stew/, ['Stews and chili']],
  [/^pizza$/, ['Pizza']],
  [/sushi/, ['Asian dishes and sushi']],
  [/pasta dinners/, ['Pasta dishes']],
  [/rice dishes|stuffing|prepared sides/, ['Side dishes', 'Potatoes', 'Pasta dishes']],
  [/salads/, ['Salads']],
  [/sandwiches|wraps/, ['Sandwiches and burgers', 'Mexican dishes']],
  [/vegetarian|tofu|vegetable based/, ['Meat alternatives and tofu']],
  [/dinners|meals|appetizers|cooked & prepared|quiches/, DISHES],
  [/bread|savoury bakery/, [...BREADS, 'Pastries and muffins', 'Pizza']],
  [/^cereals$/, ['Other grains', 'Pasta and noodles', 'Rice', 'Flour and meal']],
  [/^flour|grains\/flour/, ['Flour and meal', 'Rice', 'Other grains']],
  [/cereal/, ['Cold cereals', 'Hot cereals', 'Cereal and protein bars']],
  [/pasta|noodles/, ['Pasta and noodles']],
  [/^rice/, ['Rice']],
  [/grains/, ['Other grains', 'Seeds', 'Rice']],
  [/nut & seed butters/, ['Nut and seed butters']],
  [/jam,|sweet spreads/, ['Jam and sweet spreads', 'Nut and seed butters']],
  [/honey|syrups|sugar/, ['Sugar, honey and syrup']],
  [/oils|^fats/, ['Oils', 'Lard and shortening', 'Margarine and spreads', 'Butter']],
  [/butter/, ['Margarine and spreads', 'Butter', 'Nut and seed butters']],
  [/cheese/, ['Cheese']],
  [/plant based milk/, ['Plant milks']],
  [/milk additives/, ['Coffee creamers']],
  [/milk/, ['Milk', 'Plant milks', 'Yogurt', 'Coffee creamers', 'Cream', 'Cheese', 'Butter']],
  [/yogh?urt/, ['Yogurt']],
  [/cream/, ['Cream', 'Coffee creamers']],
  [/^eggs/, ['Eggs']],
  [/fish|seafood|tuna|mussels/, ['Fish', 'Shellfish']],
  [
    /cold cuts|salami|cold meats|processed meat/,
    ['Deli meats', 'Bacon and ham', 'Sausages and hot dogs'],
  ],
  [/bacon/, ['Bacon and ham', 'Sausages and hot dogs', 'Pork']],
  [/sausages/, ['Sausages and hot dogs']],
  [/^(frozen |fresh )?(poultry|chicken|turkey)/, ['Chicken', 'Turkey', 'Duck and other poultry']],
  [/meat|patties|^pork|^beef/, MEATS],
  [/^soda|soft drinks/, ['Soft drinks']],
  [/enhancer|powdered/, ['Drink mixes', 'Protein and meal drinks']],
  [/water$/, ['Water']],
  [/energy|sport/, ['Sports and energy drinks', 'Protein and meal drinks']],
  [/^coffee/, ['Coffee', 'Tea']],
  [/\btea/, ['Tea', 'Coffee']],
  [/frozen fruit/, ['Fresh and frozen fruit', 'Juice and fruit drinks']],
  [/juice|nectar/, ['Juice and fruit drinks']],
  // USDA's "Alcohol" holds mostly cocktail mixers, since spirits have no nutrition label.
  [/^alcohol$/, ['Drink mixes', 'Alcoholic drinks']],
  [/^alcoholic|^beer/, ['Alcoholic drinks']],
  [/drink|beverages$/, [...DRINKS, 'Yogurt']],
  [
    /beans|legumes|chickpeas|lentil/,
    [
      'Beans and lentils',
      'Peas, green beans and corn',
      'Potatoes',
      'Side dishes',
      'Other vegetables',
    ],
  ],
  [/potato/, ['Potatoes', 'Root vegetables and onions']],
  [/tomatoes/, ['Tomatoes']],
  [/canned fruit/, ['Canned fruit']],
  [/fruit.*vegetables/, [...VEGETABLES, ...FRUIT, 'Salads']],
  [/vege/, [...VEGETABLES, 'Beans and lentils']],
  [/fruit|berries/, FRUIT],
];

const candidatesByCategory = new Map<string, SubcategoryCandidates | undefined>();

function findCandidates(sourceCategory: string): SubcategoryCandidates | undefined {
  if (!candidatesByCategory.has(sourceCategory)) {
    const rule = CATEGORY_RULES.find(([pattern]) => pattern.test(sourceCategory.toLowerCase()));
    candidatesByCategory.set(sourceCategory, rule?.[1]);
  }
  return candidatesByCategory.get(sourceCategory);
}

/** The source's category narrows the choice, and the product's name decides within it. */
export function classifyProduct(sourceCategory: string, name: string): Classification {
  return classifyByName(name, findCandidates(sourceCategory));
}
