import { createStemSet } from '@/catalog/names/wordClasses';

/** Words that say that a food has less fat. */
export const FAT_CLAIM_STEMS = createStemSet('light lite low lowfat nonfat free reduced skim lean');

/** Words that can tell a lighter version from a food without making it another food. */
export const VERSION_STEMS: ReadonlySet<string> = new Set([
  ...FAT_CLAIM_STEMS,
  ...createStemSet(`
    skinless only no not without air grilled baked broiled roasted steamed boiled poached
    breast tenderloin sirloin loin round flank
    chicken turkey veggie vegetable vegetarian meatless bean
  `),
]);

/** Words that say neither what a food is nor that it is lighter. */
export const DETAIL_STEMS = createStemSet(`
  fat milkfat calorie part added salt vitamin fortified cultured pasteurized skin top bone tub
  patty link pan crumbles popped frozen refrigerated prepackaged packaged home recipe
  restaurant fast food bun crust separable eye tip center dry grated shredded
`);

/** Words for the size of a menu item. */
export const SIZE_STEMS = createStemSet(`
  small medium large short tall grande venti mini jr junior little kid child snack value personal
  family footlong half side giant lunch slider cup
`);

/** Advice to order something with one of these is poor, even where its figures are lower. */
export const INDULGENT_STEMS = createStemSet(
  'sausage bacon fried crispy battered breaded homestyle fries loaded supreme triple',
);

/** Words for a count or a measure, which do not change what the food is. */
export const QUANTITY_STEMS = createStemSet(
  'single double triple piece pc oz fl inch ct kcal gram protein per ounce',
);

/**
 * Foods that are never suggested, in addition to `SPECIALIST_PATTERN`: vague survey entries,
 * special diets and occasions, cooking ingredients, and the fats that raise LDL as butter does, with what is made
 * of them.
 */
export const UNSUITABLE_PATTERN =
  /\b(ns as to|other than|sodium|sugar free|(no|reduced) sugar|kids|fruit ?cake|table fat|stock|broth|bouillon|gluten|lactose|coconut|palm|shortening|hydrogenated|margarine.*\b(stick|hard))\b|^(sandwich|soup|cookie|beef|pork|turkey|sausage|luncheon meat), nfs|^(biscuit|roll, sweet|sweet roll|doughnut|danish|croissant)/i;

/** A survey food that stands for one brand: "Hamburger (McDonalds)". */
export const BRAND_REMARK_PATTERN = /\((?!Include)[A-Z][^)]*/;

/** Menu entries that are components or catering packs rather than something to order. */
export const MENU_COMPONENT_PATTERN = /\b(for|add|group|dozen|catering|tray|bucket)\b/i;
