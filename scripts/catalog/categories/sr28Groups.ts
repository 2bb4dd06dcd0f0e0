import { DISHES, DRINKS, FRUIT, VEGETABLES } from './candidateGroups';
import { classifyByName, matchSubcategory, type Classification } from './classifyFood';
import type { SubcategoryCandidates } from './subcategories';

const CANDIDATES_BY_GROUP: Record<string, SubcategoryCandidates> = {
  '0100': [
    'Milk',
    'Cheese',
    'Yogurt',
    'Eggs',
    'Cream',
    'Butter',
    'Coffee creamers',
    'Ice cream and frozen desserts',
    'Protein and meal drinks',
  ],
  '0200': ['Herbs and spices', 'Table sauces', 'Baking ingredients', 'Pickles and olives'],
  '0300': ['Baby food', 'Infant formula'],
  '0400': [
    'Oils',
    'Dressings and mayonnaise',
    'Margarine and spreads',
    'Lard and shortening',
    'Butter',
  ],
  '0500': ['Duck and other poultry', 'Chicken', 'Turkey'],
  '0600': ['Soups', 'Cooking sauces and gravy', 'Dips and salsa'],
  '0700': ['Deli meats', 'Sausages and hot dogs', 'Bacon and ham'],
  '0800': ['Cold cereals', 'Hot cereals'],
  '0900': [...FRUIT, 'Juice and fruit drinks', 'Pickles and olives'],
  '1000': ['Pork', 'Bacon and ham', 'Offal'],
  '1100': [...VEGETABLES, 'Juice and fruit drinks', 'Pickles and olives', 'Table sauces'],
  '1200': ['Nuts', 'Seeds', 'Nut and seed butters'],
  '1300': ['Beef', 'Offal'],
  '1400': DRINKS,
  '1500': ['Fish', 'Shellfish'],
  '1600': [
    'Beans and lentils',
    'Meat alternatives and tofu',
    'Plant milks',
    'Nuts',
    'Nut and seed butters',
    'Table sauces',
    'Dips and salsa',
    'Flour and meal',
  ],
  '1700': ['Lamb, veal and game', 'Offal'],
  '1800': [
    'Cookies and biscuits',
    'Bread',
    'Rolls and bagels',
    'Crackers',
    'Cakes and pies',
    'Pastries and muffins',
    'Pancakes and waffles',
    'Tortillas and flatbreads',
    'Baking mixes and dough',
    'Baking ingredients',
  ],
  '1900': [
    'Puddings and desserts',
    'Candy',
    'Chocolate',
    'Ice cream and frozen desserts',
    'Sugar, honey and syrup',
    'Jam and sweet spreads',
    'Frosting and decorations',
  ],
  '2000': ['Other grains', 'Rice', 'Pasta and noodles', 'Flour and meal', 'Hot cereals'],
  '2100': [...DISHES, 'Ice cream and frozen desserts', 'Yogurt', 'Chicken'],
  '2200': DISHES,
  '2500': [
    'Other snacks',
    'Chips and crisps',
    'Popcorn',
    'Pretzels',
    'Crackers',
    'Cereal and protein bars',
    'Jerky',
  ],
  '3500': ['Alaska Native and American Indian foods'],
  '3600': DISHES,
};

/** Groups whose names begin with the deciding word: "Cheese, cream" is not a cream. */
const GROUPS_NAMED_BY_KIND = new Set([
  '0100',
  '0200',
  '0400',
  '0600',
  '1100',
  '1800',
  '1900',
  '2000',
]);

export function classifySr28Food(groupCode: string, name: string): Classification {
  const candidates = CANDIDATES_BY_GROUP[groupCode] ?? ['Other foods'];
  const [kind = ''] = name.split(',');
  const isNamedByKind = GROUPS_NAMED_BY_KIND.has(groupCode) || /^Alcoholic|ready-to-eat/.test(kind);
  const isKindDecisive = isNamedByKind && matchSubcategory(kind, candidates) !== undefined;
  return classifyByName(isKindDecisive ? kind : name.replace(/prepared with.*/, ''), candidates);
}
