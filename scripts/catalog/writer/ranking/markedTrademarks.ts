import { splitStems, splitWords, stemWord } from '@/domain/search/words';

import type { StagedFood } from '../stagedFood';

interface MarkedTrademarks {
  makerStems: string[];
  productStems: string[];
  /** The product's trademark typed as one word: "milkyway". */
  joinedStem: string;
}

const NO_TRADEMARKS: MarkedTrademarks = { makerStems: [], productStems: [], joinedStem: '' };

/** The first of several trademarks is the maker's: "Candies, MARS SNACKFOOD US, SNICKERS Bar". */
export function splitTrademarks({ trademarks = [] }: StagedFood): MarkedTrademarks {
  const [firstTrademark, ...laterTrademarks] = trademarks;
  if (firstTrademark === undefined) return NO_TRADEMARKS;
  const productStems = splitStems(laterTrademarks.join(' ') || firstTrademark);
  return {
    makerStems: splitStems(firstTrademark).filter((stem) => !productStems.includes(stem)),
    productStems,
    joinedStem: stemWord(splitWords(laterTrademarks[0] ?? firstTrademark).join('')),
  };
}
