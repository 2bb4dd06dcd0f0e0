import type { FoodCategory } from '@/domain/food/categories';

/** A part that foods play in a meal. It says nothing about which of them is the lighter. */
export interface MealRole {
  /** What such foods are called, separated by commas. A phrase ends in its head noun. */
  phrases: string;
  categories: readonly FoodCategory[];
  /** Whether any variety can replace another, as cheeses can. Chocolate milk cannot replace milk. */
  hasInterchangeableVarieties?: boolean;
  /** Whether a product may be raw although its name does not say so. */
  isSoldRaw?: boolean;
  /** Whether a raw food may stand for the cooked one where the catalogue lacks that. */
  keepsWeightWhenCooked?: boolean;
  /** Whether menus always state this role in an item's name, so that it is never inferred. */
  isAlwaysNamed?: boolean;
}

const MEATS: FoodCategory[] = ['meat', 'poultry', 'legumes'];

const DISH_ROLES: readonly MealRole[] = [
  { phrases: 'ice cream sandwich, ice cream bar, ice cream cone', categories: ['sweets'] },
  {
    phrases: 'ice cream, frozen yogurt, gelato, sherbet, sorbet, sundae',
    categories: ['sweets'],
  },
  { phrases: 'pizza', categories: ['meals'], hasInterchangeableVarieties: true },
  { phrases: 'soup, chowder, bisque', categories: ['soups'], hasInterchangeableVarieties: true },
  {
    phrases: `egg sandwich, breakfast sandwich, egg muffin, egg biscuit, egg bagel, egg croissant, egg wrap,
      egg burrito, breakfast burrito, sausage biscuit, sausage muffin`,
    isAlwaysNamed: true,
    categories: ['meals'],
    hasInterchangeableVarieties: true,
  },
  { phrases: 'hot dog sandwich', categories: ['meals'] },
  {
    phrases: 'burger, hamburger, cheeseburger, sandwich, sub, wrap, melt, panini, club, blt, gyro',
    categories: ['meals'],
    hasInterchangeableVarieties: true,
  },
  {
    phrases: 'taco, burrito, quesadilla, enchilada, chimichanga, fajita, chalupa, gordita',
    categories: ['meals'],
    hasInterchangeableVarieties: true,
  },
  {
    phrases: 'alfredo sauce, vodka sauce, pasta sauce, spaghetti sauce, marinara sauce',
    categories: ['saucesAndCondiments'],
  },
  {
    phrases:
      'pasta, spaghetti, macaroni, cheese mac, fettuccine, alfredo, lasagna, ravioli, tortellini',
    categories: ['meals'],
    hasInterchangeableVarieties: true,
  },
  { phrases: 'mayonnaise, mayo, mayonnaise dressing', categories: ['saucesAndCondiments'] },
  {
    phrases: 'salad dressing, dressing, vinaigrette',
    categories: ['saucesAndCondiments'],
    hasInterchangeableVarieties: true,
  },
  {
    phrases: 'salad',
    categories: ['meals', 'dairyAndEggs', 'poultry', 'seafood'],
    isAlwaysNamed: true,
  },
  {
    phrases: 'nuggets, tenders, chicken strips, boneless wings',
    categories: ['poultry', 'meals', 'legumes'],
    isAlwaysNamed: true,
  },
  {
    phrases: 'meatballs, meatloaf, meat loaf',
    categories: ['meals', ...MEATS],
    isAlwaysNamed: true,
  },
  { phrases: 'sticks, breadsticks, bites', categories: ['meals'], isAlwaysNamed: true },
  {
    phrases: 'fries, hash brown, tots, potato, onion rings',
    categories: ['vegetables', 'meals'],
    isAlwaysNamed: true,
  },
  { phrases: 'latte, cappuccino, macchiato, mocha, coffee', categories: ['drinks'] },
  {
    phrases: 'milk shake, shake, milkshake, fruit smoothie, smoothie',
    categories: ['drinks', 'dairyAndEggs', 'sweets'],
  },
  { phrases: 'popcorn', categories: ['snacks'] },
  { phrases: 'potato chips, tortilla chips, chips, crisps, hard pretzels', categories: ['snacks'] },
  { phrases: 'cracker', categories: ['snacks'], hasInterchangeableVarieties: true },
  {
    phrases: 'cookie, brownie, oatmeal cookie, fig bar cookie, gingersnap',
    categories: ['bakery'],
  },
  {
    phrases: 'cake, cupcake, cheesecake',
    categories: ['bakery'],
    hasInterchangeableVarieties: true,
  },
  { phrases: 'pot pie', categories: ['meals'] },
  { phrases: 'pie, cobbler, crisp', categories: ['bakery'], hasInterchangeableVarieties: true },
  {
    phrases: `croissant, danish pastry, pastry, doughnut, donut, sweet roll, cinnamon roll, scone, biscuit,
      brioche, english muffin, bran muffin, muffin, bagel`,
    categories: ['bakery'],
  },
];

const INGREDIENT_ROLES: readonly MealRole[] = [
  { phrases: 'peanut butter, almond butter, nut butter', categories: ['nutsAndSeeds'] },
  {
    phrases: 'oil, ghee, lard, shortening, tallow',
    categories: ['fatsAndOils'],
    hasInterchangeableVarieties: true,
  },
  {
    phrases: 'butter, margarine, margarine like vegetable oil spread',
    categories: ['fatsAndOils'],
  },
  {
    phrases: 'cream cheese, cream cheese spread, neufchatel cheese, mascarpone',
    categories: ['dairyAndEggs'],
  },
  { phrases: 'cottage cheese, ricotta cheese', categories: ['dairyAndEggs'] },
  { phrases: 'parmesan cheese, romano cheese', categories: ['dairyAndEggs'] },
  {
    phrases: 'cheese, cheddar, mozzarella',
    categories: ['dairyAndEggs'],
    hasInterchangeableVarieties: true,
  },
  { phrases: 'sour cream', categories: ['dairyAndEggs'] },
  { phrases: 'whipped cream, whipped topping', categories: ['dairyAndEggs'] },
  { phrases: 'half cream, half, cream, coffee creamer, creamer', categories: ['dairyAndEggs'] },
  { phrases: 'milk yogurt, yogurt, yoghurt', categories: ['dairyAndEggs'] },
  { phrases: 'soy milk, soymilk, milk', categories: ['dairyAndEggs'] },
  {
    phrases: 'white egg, egg substitute, white egg omelet, egg omelet, omelet, omelette, egg',
    keepsWeightWhenCooked: true,
    categories: ['dairyAndEggs'],
    isSoldRaw: true,
  },
  { phrases: 'hot dog, frankfurter, frank, wiener', categories: MEATS },
  { phrases: 'canadian bacon, bacon strip, bacon', categories: MEATS, isSoldRaw: true },
  {
    phrases: `salami, pepperoni, bologna, pastrami, mortadella, prosciutto, ham, deli turkey,
      deli chicken, prepackaged turkey, luncheon meat`,
    categories: MEATS,
  },
  { phrases: 'sausage, bratwurst, kielbasa, chorizo', categories: MEATS, isSoldRaw: true },
  {
    phrases: 'ground beef, ground pork, ground lamb, ground turkey, ground chicken, mince',
    categories: MEATS,
    isSoldRaw: true,
  },
  {
    phrases: 'beef, steak, pork, lamb, chop, ribs, brisket, chicken, turkey, duck, wings',
    categories: ['meat', 'poultry'],
    isSoldRaw: true,
  },
];

/** A food has the first role that fits. Without one, it is compared with foods of its head noun. */
export const MEAL_ROLES = [...DISH_ROLES, ...INGREDIENT_ROLES];

export function isDishRole(role: MealRole | null): boolean {
  return role !== null && DISH_ROLES.includes(role);
}
