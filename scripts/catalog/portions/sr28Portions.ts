import type { Portion } from '@/domain/food/food';

import { EVERYDAY_PORTIONS } from './everydayPortions';
import { removeDuplicatePortions } from './usdaPortions';

const MAX_SINGLE_HELPING_GRAMS = 400;
const MAX_SINGLE_PACK_GRAMS = 100;

/** Ranks how unlikely a portion is to be what one person eats; 0 is the likeliest. */
function rankPortion({ name, size, defaultQuantity = 1 }: Portion): number {
  if (size * defaultQuantity > MAX_SINGLE_HELPING_GRAMS) return 3;
  if (/^(fl oz|cubic inch)/.test(name) && defaultQuantity === 1) return 2;
  if (/^(bag|package|box|roast|bunch|head)/.test(name) && size > MAX_SINGLE_PACK_GRAMS) return 2;
  return name.startsWith('serving (') ? 1 : 0;
}

/** Returns a food's portions, the usual one first. `publishedPortions` are the package's two. */
export function listSr28Portions(foodNumber: string, publishedPortions: Portion[]): Portion[] {
  const everydayPortions = EVERYDAY_PORTIONS[foodNumber];
  if (everydayPortions) {
    return everydayPortions.map(([name, size, defaultQuantity]) =>
      defaultQuantity ? { name, size, defaultQuantity } : { name, size },
    );
  }
  return removeDuplicatePortions(publishedPortions).sort(
    (left, right) => rankPortion(left) - rankPortion(right),
  );
}
