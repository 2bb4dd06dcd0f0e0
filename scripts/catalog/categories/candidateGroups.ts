import type { SubcategoryCandidates } from './subcategories';

export const DISHES: SubcategoryCandidates = [
  'Ready meals',
  'Pizza',
  'Mexican dishes',
  'Sandwiches and burgers',
  'Pasta dishes',
  'Stews and chili',
  'Side dishes',
  'Salads',
];

export const DRINKS: SubcategoryCandidates = [
  'Other drinks',
  'Alcoholic drinks',
  'Coffee',
  'Tea',
  'Soft drinks',
  'Juice and fruit drinks',
  'Sports and energy drinks',
  'Protein and meal drinks',
  'Drink mixes',
  'Water',
  'Plant milks',
];

export const FRUIT: SubcategoryCandidates = [
  'Fresh and frozen fruit',
  'Dried fruit',
  'Canned fruit',
];

export const MEATS: SubcategoryCandidates = [
  'Other meats',
  'Beef',
  'Pork',
  'Lamb, veal and game',
  'Chicken',
  'Turkey',
  'Duck and other poultry',
  'Bacon and ham',
  'Sausages and hot dogs',
  'Deli meats',
  'Jerky',
  'Offal',
  'Meat alternatives and tofu',
  'Fish',
  'Shellfish',
];

export const VEGETABLES: SubcategoryCandidates = [
  'Other vegetables',
  'Potatoes',
  'Tomatoes',
  'Leafy greens',
  'Root vegetables and onions',
  'Mushrooms',
  'Peas, green beans and corn',
];
