import type { Meal } from '@/domain/diary/meals';

/** SR28 food numbers. Every catalogue build includes SR28. */
// prettier-ignore
const FOOD_NUMBERS = {
  almonds: '12061', apple: '09003', avocado: '09037', bacon: '10862', bagel: '18001',
  bakedPotato: '11674', banana: '09040', beefPatty: '23568', blueberries: '09050',
  boiledEgg: '01129', broccoli: '11091', brownRice: '20037', bun: '18350', butter: '01001',
  carrot: '11124', cheddar: '01009', chickenBreast: '05064', chickpeas: '16057', coffee: '14209',
  cookie: '18159', creamCheese: '01017', darkChocolate: '19904', friedEgg: '01128', fries: '11403',
  greekYogurt: '01256', greenBeans: '11053', ham: '07029', hummus: '16158', iceCream: '19095',
  lentils: '16070', lettuce: '11251', mayonnaise: '04025', oatCereal: '08013', oatmeal: '08121',
  oliveOil: '04053', orange: '09200', orangeJuice: '09206', parmesan: '01032', pasta: '20121',
  pastaSauce: '06931', peanutButter: '16098', pizza: '21299', porkRoast: '10047',
  potatoChips: '19411', salmon: '15237', shrimp: '15151', skimMilk: '01085', spinach: '11458',
  sweetPotato: '11508', tofu: '16427', tomato: '11529', tuna: '15121', turkey: '07081',
  walnuts: '12155', whiteBread: '18069', wholeMilk: '01077', wholeWheatBread: '18075',
};

type FoodName = keyof typeof FOOD_NUMBERS;

/** Quantities of each food's usual portion. */
export type Dish = Partial<Record<FoodName, number>>;
type Menu = Record<Meal, Dish[]>;

export const OLD_MENU: Menu = {
  breakfast: [
    { friedEgg: 2, bacon: 2, whiteBread: 2, butter: 1, coffee: 1 },
    { bagel: 1, creamCheese: 3, orangeJuice: 1, coffee: 1 },
  ],
  lunch: [
    { whiteBread: 2, ham: 3, cheddar: 1, mayonnaise: 1, potatoChips: 1 },
    { pizza: 2, apple: 1 },
  ],
  dinner: [
    { beefPatty: 1.5, bun: 1, cheddar: 1, fries: 18, tomato: 0.5 },
    { porkRoast: 2, bakedPotato: 1, butter: 1, greenBeans: 1 },
    { shrimp: 1, pasta: 2, pastaSauce: 0.5, parmesan: 3, butter: 1 },
  ],
  snacks: [{ iceCream: 1 }, { cookie: 3, wholeMilk: 1 }],
};

export const NEW_MENU: Menu = {
  breakfast: [
    { oatmeal: 1.25, blueberries: 0.5, walnuts: 1, coffee: 1 },
    { oatCereal: 2, skimMilk: 1, banana: 1, coffee: 1 },
    { wholeWheatBread: 2, peanutButter: 2, orange: 1, coffee: 1 },
    { boiledEgg: 1, wholeWheatBread: 2, avocado: 0.5, coffee: 1 },
  ],
  lunch: [
    { tuna: 1.5, lettuce: 2, tomato: 1, oliveOil: 1.5, wholeWheatBread: 2 },
    { wholeWheatBread: 2, turkey: 5, cheddar: 1, apple: 1 },
    { chickpeas: 1, avocado: 0.5, tomato: 1, oliveOil: 1 },
  ],
  dinner: [
    { salmon: 1.5, brownRice: 1, broccoli: 1, oliveOil: 0.5 },
    { chickenBreast: 1.5, sweetPotato: 2, spinach: 0.5, oliveOil: 1 },
    { lentils: 0.75, pasta: 1.5, pastaSauce: 0.75, parmesan: 3 },
    { tofu: 1, brownRice: 1, greenBeans: 1, oliveOil: 1 },
  ],
  snacks: [
    { greekYogurt: 1, almonds: 1 },
    { hummus: 4, carrot: 2, greekYogurt: 1 },
    { darkChocolate: 1, apple: 1 },
  ],
};

function getFoodId(name: string): string {
  return `sr28:${FOOD_NUMBERS[name as FoodName]}`;
}

export const DEMO_FOOD_IDS = Object.keys(FOOD_NUMBERS).map(getFoodId);

export function listDishItems(dish: Dish): { foodId: string; quantity: number }[] {
  return Object.entries(dish).map(([name, quantity]) => ({ foodId: getFoodId(name), quantity }));
}
